import { describe, expect, jest, test } from "@jest/globals";
import type { Task } from "@plumbmark/shared";
import { screen, waitFor } from "@testing-library/react-native";
import {
  aFakeSite,
  button,
  drawOnPhoto,
  killApp,
  layOutViewport,
  openApp,
  pickDay,
  see,
  seeNo,
  tap,
  type,
} from "../support/app";
import { aPhoto, aSubstitution, onTask } from "../support/builders";
import type { Person } from "../support/site";

describe("the task list", () => {
  async function listOf(...tasks: Partial<Task>[]) {
    const scene = aFakeSite();
    for (const values of tasks) scene.backend.put("task", scene.site.aTask(values));
    return { ...scene, phone: await scene.openAs("supervisor", "/tasks") };
  }

  test("says so when nothing matches a search", async () => {
    await listOf({ title: "Cracked tile" });
    await see("Cracked tile");

    await type("Search tasks", "window");

    expect(await see("No tasks match.")).toBeOnTheScreen();
  });

  test("has the same filter after a restart", async () => {
    const { backend, phone, home } = await listOf(
      { title: "Cracked tile" },
      { title: "Patchy paint", status: "fixed" },
    );
    await see("Cracked tile");
    await tap("Waiting for me");
    await seeNo("Cracked tile");

    openApp(await killApp(backend, phone), `${home}/tasks`);
    await see("Patchy paint");

    expect(screen.queryByText("Cracked tile")).toBeNull();
  });

  test("reassigns several tasks together", async () => {
    const { backend, site } = await listOf({}, {});

    await tap(
      "Select tasks",
      "Select all",
      "With 2 tasks…",
      "Reassign",
      "Company",
      "Painters",
      "Change 2 tasks",
    );

    const reassigned = { responsibleCompanyId: site.painters.id };
    await waitFor(() => expect(backend.rows("task")).toMatchObject([reassigned, reassigned]));
  });

  test("dates several tasks together", async () => {
    const { backend } = await listOf({}, {});

    await tap(
      "Select tasks",
      "Select all",
      "With 2 tasks…",
      "Set a due date",
      "Due",
      "Pick a date…",
    );
    await pickDay("2027-03-08");
    await tap("Change 2 tasks");

    const dated = { dueDate: "2027-03-08" };
    await waitFor(() => expect(backend.rows("task")).toMatchObject([dated, dated]));
  });

  test("moves only those of the selected tasks that can go there", async () => {
    const { backend } = await listOf({ status: "fixed" }, { status: "open" });

    await tap("Select tasks", "Select all", "With 2 tasks…", /Move to Closed/);

    await waitFor(() =>
      expect(
        backend
          .rows("task")
          .map(({ status }) => status)
          .sort(),
      ).toEqual(["closed", "open"]),
    );
  });

  test("offers to open only the selected drafts that are complete", async () => {
    await listOf({ status: "draft" }, { status: "draft", responsibleCompanyId: null });

    await tap("Select tasks", "Select all", "With 2 tasks…");

    expect(await see("1 of 2 can be moved there")).toBeOnTheScreen();
  });

  test("is opened from the overview with that count's filter", async () => {
    await listOf({ title: "Cracked tile" }, { title: "Late paint", dueDate: "2020-01-01" });

    await tap("Overview");
    await see("0 of 2 closed");
    await tap(/^1 overdue$/);
    await see("Late paint");

    await seeNo("Cracked tile");
  });
});

describe("a task", () => {
  async function openTask(person: Person, values: Partial<Task> = {}) {
    const scene = aFakeSite();
    const task = scene.backend.put("task", scene.site.aTask(values));
    await scene.openAs(person, `/tasks/${task.id}`);
    return scene;
  }

  test("tells its contractor that it is their turn", async () => {
    await openTask("tiler");

    expect(await see("Your turn: fix it")).toBeOnTheScreen();
  });

  test("names the substitute who is responsible today", async () => {
    const { backend, site, openAs } = aFakeSite();
    backend.put(
      "substitution",
      aSubstitution({
        memberId: site.tiler.id,
        substituteMemberId: site.painter.id,
        from: "2020-01-01",
        to: "2999-01-01",
      }),
    );
    const task = backend.put("task", site.aTask({ responsibleMemberId: site.tiler.id }));

    await openAs("supervisor", `/tasks/${task.id}`);

    expect(await see("Waiting for Pia Moen, standing in for Tom Dahl")).toBeOnTheScreen();
  });

  test("can't be marked fixed by a contractor without a photo", async () => {
    await openTask("tiler");

    await tap("Mark fixed");

    expect(
      await screen.findByRole("button", { name: "Add a photo of the fix first" }),
    ).toBeDisabled();
  });

  test("is closed by a supervisor in one tap, through fixed", async () => {
    await openTask("supervisor");

    await tap("Fixed and close");
    await see("Sam Berg closed it");

    expect(screen.getByText("Sam Berg marked it fixed")).toBeOnTheScreen();
  });

  test("shows the reason for its rejection at the top", async () => {
    await openTask("supervisor", { status: "fixed" });

    await tap("Reject");
    await type("Reason (optional)", "Grout is the wrong colour");
    await tap("Reject the fix");

    expect(await see("Rejected: Grout is the wrong colour")).toBeOnTheScreen();
  });

  test("shows a new comment in its history", async () => {
    await openTask("tiler");

    await type("Add a comment", "Tiles are on order");
    await tap("Send comment");

    expect(await see("“Tiles are on order”")).toBeOnTheScreen();
  });

  test("gives a viewer no button but Back", async () => {
    await openTask("viewer");
    await see("Waiting for Tilers");

    expect(screen.getAllByRole("button")).toEqual([await button("Back")]);
  });

  test("of another company isn't shown to a contractor who has its link", async () => {
    await openTask("painter");

    expect(await see(/This isn't on your phone/)).toBeOnTheScreen();
  });
});

test("a screen that crashes offers a way back", async () => {
  const { backend, site, openAs } = aFakeSite();
  const task = backend.put("task", site.aTask());
  backend.put("photo", { ...aPhoto(onTask(task)), markupJson: "not markup" });
  const reactsOwnReport = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await openAs("supervisor", `/tasks/${task.id}`);

  await tap("Back to the start");

  expect(await see("Projects")).toBeOnTheScreen();
  reactsOwnReport.mockRestore();
});

test("a saved photo's markup can be undone and redrawn", async () => {
  const { backend, site, openAs } = aFakeSite();
  const task = backend.put("task", site.aTask());
  const markupJson = '[{"tool":"pen","points":[[0,0]]}]';
  backend.put("photo", aPhoto({ ...onTask(task), width: 800, height: 600, markupJson }));
  await openAs("supervisor", `/tasks/${task.id}`);

  await tap("Photo 1", "Mark up", "Undo", "Arrow");
  await layOutViewport();
  await drawOnPhoto([100, 75], [200, 150]);
  await tap("Done");

  await waitFor(() =>
    expect(backend.rows("photo")[0].markupJson).toBe(
      '[{"tool":"arrow","from":[0.25,0.25],"to":[0.5,0.5]}]',
    ),
  );
});
