import { readDiff } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { moving, updating } from "../support/items";
import type { Scene, SetScene } from "./scene";

const TUESDAY = "2027-03-02T09:00:00.000Z";
const WEDNESDAY = "2027-03-03T09:00:00.000Z";
const THURSDAY = "2027-03-04T09:00:00.000Z";

export function conflictContract(setScene: SetScene) {
  /** The inspector's edit of Wednesday has arrived. On Thursday the supervisor's does. */
  async function bothEdit(theirs: object, mine: object, myDay: string, scene?: Scene) {
    const { inspector, supervisor, task, setTime } = scene ?? (await setScene());
    setTime(THURSDAY);
    await inspector.save(updating("task", task, theirs, WEDNESDAY));
    const result = await supervisor.send(updating("task", task, mine, myDay));
    return { result, history: await supervisor.rows("historyEntry") };
  }

  test("edits to different fields both stand", async () => {
    const { result } = await bothEdit({ title: "Theirs" }, { description: "Mine" }, TUESDAY);

    expect(result).toMatchObject({
      outcome: "accepted",
      row: { title: "Theirs", description: "Mine" },
    });
  });

  test("an older edit doesn't replace a newer one by arriving later", async () => {
    const { result } = await bothEdit({ title: "Theirs" }, { title: "Mine" }, TUESDAY);

    expect(result).toMatchObject({ outcome: "superseded", row: { title: "Theirs" } });
  });

  test("a newer edit replaces an older one", async () => {
    const { result } = await bothEdit({ title: "Theirs" }, { title: "Mine" }, THURSDAY);

    expect(result).toMatchObject({ outcome: "accepted", row: { title: "Mine" } });
  });

  test.each([
    ["lost", TUESDAY],
    ["won", THURSDAY],
  ])("history keeps both values of a conflict that was %s", async (conflict, myDay) => {
    const { history } = await bothEdit({ title: "Theirs" }, { title: "Mine" }, myDay);

    const mine = history
      .filter(({ at }) => at === myDay)
      .flatMap(({ diffJson }) => readDiff(diffJson));

    expect(mine).toEqual([{ field: "title", key: null, from: "Theirs", to: "Mine", conflict }]);
  });

  test("list values merge key by key", async () => {
    const theirs = { listValues: { Room: "Hall" } };

    const { result } = await bothEdit(
      theirs,
      { listValues: { Room: "Bath", Trade: "Tiling" } },
      TUESDAY,
    );

    expect(result.row?.listValues).toEqual({ Room: "Hall", Trade: "Tiling" });
  });

  test("a person never ends up with the other edit's company", async () => {
    const scene = await setScene();
    const { painters, tilers, tiler } = scene.site;
    const theirs = { responsibleCompanyId: painters.id, responsibleMemberId: null };
    const mine = { responsibleCompanyId: tilers.id, responsibleMemberId: tiler.id };

    const { result } = await bothEdit(theirs, mine, TUESDAY, scene);

    expect(result).toMatchObject({ outcome: "superseded", row: theirs });
  });

  test("of two different moves from one status, the first to arrive stands", async () => {
    const { inspector, supervisor, task } = await setScene();
    const fixed = await supervisor.save(moving("task", task, "fixed"));
    await inspector.save(moving("task", fixed, "rejected"));

    const result = await supervisor.send(moving("task", fixed, "closed"));

    expect(result).toMatchObject({ outcome: "superseded", row: { status: "rejected" } });
  });

  test("the same move by two people is one history entry", async () => {
    const { supervisor, tiler, task } = await setScene();
    await supervisor.save(moving("task", task, "fixed"));

    await tiler.save(moving("task", task, "fixed"));

    const history = await tiler.rows("historyEntry");
    expect(history.filter(({ diffJson }) => diffJson.includes("fixed"))).toHaveLength(1);
  });
}
