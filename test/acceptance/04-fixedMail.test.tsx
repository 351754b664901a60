import { expect, test } from "@jest/globals";
import { openApp, phoneOf, realServer, see, tap } from "../support/app";

const server = realServer();

async function markFixedAsContractor() {
  const site = await server.aSite();
  await site.openTask({ title: "Cracked tile" });
  openApp(await phoneOf(server, site.tiler));
  await tap(/Harbour House/, /^Tasks/, /Cracked tile/);

  await tap("Mark fixed", "Camera", "Send as fixed");
  return site;
}

test("the history shows that the contractor marked the task fixed", async () => {
  await markFixedAsContractor();

  expect(await see("Tom Reed marked it fixed")).toBeOnTheScreen();
});

test("the task's creator is mailed that it is fixed", async () => {
  const site = await markFixedAsContractor();

  const mail = await server.waitForMail(site.supervisor.email, "Fixed");

  expect(mail.subject).toBe("[Harbour House] #1 Fixed: Cracked tile");
});
