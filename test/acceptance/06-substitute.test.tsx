import { expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { openApp, phoneOf, realServer, see, tap, type RealSite } from "../support/app";
import { move } from "../support/server/items";

const server = realServer();

const THE_DAY = "2027-03-01T09:00:00Z";
const THE_DAY_AFTER = "2027-03-02T00:00:00Z";

/** The admin lets the painter stand in for the tiler, for today alone. */
async function painterStandsIn() {
  await server.clock.set(THE_DAY);
  const site = await server.aSite();
  const taskId = await site.openTask({ title: "Cracked tile" });
  openApp(await phoneOf(server, site.admin), `/projects/${site.id}/substitutes`);
  await tap("Add a substitute", "Who is away", "Tom Reed", "Who stands in", "Paula Pike", "Save");
  await waitFor(async () => expect(await site.admin.rows("substitution")).toHaveLength(1));
  return { site, taskId };
}

async function openTasksAsPainter(site: RealSite) {
  const phone = await phoneOf(server, site.painter);
  openApp(phone);
  await tap(/Harbour House/, /^Tasks/);
  return phone;
}

test("a substitute is told whom they stand in for", async () => {
  const { site } = await painterStandsIn();

  await openTasksAsPainter(site);

  expect(await see("Standing in for Tom Reed until 1 Mar")).toBeOnTheScreen();
});

test("a substitute can mark the absent member's task fixed", async () => {
  const { site } = await painterStandsIn();
  await openTasksAsPainter(site);

  await tap(/Cracked tile/, "Mark fixed", "Camera", "Send as fixed");

  expect(await see("Paula Pike for Tom Reed marked it fixed")).toBeOnTheScreen();
});

test("the day after, the task leaves the substitute's phone", async () => {
  const { site } = await painterStandsIn();
  const phone = await openTasksAsPainter(site);
  await see(/Cracked tile/);

  phone.controls.setForeground(false);
  await server.clock.set(THE_DAY_AFTER);
  phone.controls.setForeground(true);

  expect(await see("No tasks match.")).toBeOnTheScreen();
});

test("the day after, the server refuses the substitute's change", async () => {
  const { site, taskId } = await painterStandsIn();
  await server.clock.set(THE_DAY_AFTER);

  const [result] = await site.painter.push(
    move(taskId, { from: "open", to: "fixed", moveCount: 1 }),
  );

  expect(result.outcome).toBe("refused");
});
