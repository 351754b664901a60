import { actorName, type Diff, type HistoryEntry } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { aHistoryEntry } from "../../../../../test/support/builders";
import { offlinePhone, phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { scopeOf } from "../../../../../test/support/scopeOf";
import { describeAction, describeChanges, describeMail } from "./sentences";
import { readTimeline } from "./timeline";

async function aHistory() {
  const { backend, site, phone, task } = await phoneOnFake();
  async function eventOf(
    action: HistoryEntry["action"],
    diff: Diff,
    values: Partial<HistoryEntry> = {},
  ) {
    const about = {
      rootEntity: "task",
      rootId: task.id,
      entityId: task.id,
      actorId: site.tiler.id,
    } as const;
    backend.put(
      "historyEntry",
      aHistoryEntry({ ...about, action, diffJson: JSON.stringify(diff), ...values }),
    );
    await phone.sync();
    const [event] = await readTimeline(phone.db(), await scopeOf(phone), task.id);
    return event;
  }
  return { site, eventOf };
}

test("a substitute's change names both people", async () => {
  const { site, eventOf } = await aHistory();

  const { actor, onBehalfOf } = await eventOf("delete", {}, { onBehalfOfId: site.painter.id });

  expect(actorName(actor, onBehalfOf)).toBe("Tom Dahl for Pia Moen");
});

test.each<[Diff["status"], string]>([
  [{ from: "draft", to: "open" }, "opened it"],
  [{ from: "closed", to: "open" }, "reopened it"],
  [{ from: "fixed", to: "fixed" }, "also set it to Fixed"],
  [
    { from: "open", to: "fixed", conflict: "lost" },
    "tried to set it to Fixed, but it had moved on and stayed Open",
  ],
])("the move %j reads: %s", async (status, sentence) => {
  const { eventOf } = await aHistory();

  expect(describeAction(await eventOf("statusChange", { status }))).toBe(sentence);
});

test.each<[Diff, string]>([
  [{ dueDate: { from: null, to: "2027-03-08" } }, "Due date changed from nothing to 8 Mar 2027."],
  [{ "listValues.Room no.": { from: "1", to: "2" } }, "Room no. changed from “1” to “2”."],
  [
    { title: { from: "Crack", to: "Chip", conflict: "lost" } },
    "Title was not changed to “Chip”: a later edit, “Crack”, stands.",
  ],
  [
    { title: { from: "Crack", to: "Chip", conflict: "won" } },
    "Title changed to “Chip”, replacing “Crack”, which someone had entered meanwhile.",
  ],
  [{ pinX: { from: 0.1, to: 0.2 }, pinY: { from: 0.1, to: 0.2 } }, "Pin changed."],
  [
    { title: { from: "{{to}} $t(words.product)", to: "$&" } },
    "Title changed from “{{to}} $t(words.product)” to “$&”.",
  ],
])("the edit %j reads: %s", async (diff, sentence) => {
  const { eventOf } = await aHistory();

  expect(describeChanges(await eventOf("update", diff))).toEqual([sentence]);
});

test("a handover names the companies, not their ids", async () => {
  const { site, eventOf } = await aHistory();

  const event = await eventOf("update", {
    responsibleCompanyId: { from: site.tilers.id, to: site.painters.id },
  });

  expect(describeChanges(event)).toEqual(["Company changed from “Tilers” to “Painters”."]);
});

test("a move says whose mail is waiting, has gone and has failed", async () => {
  const { eventOf } = await aHistory();
  const mailed = [
    { name: "Ada", state: "sent" },
    { name: "Sam", state: "sent" },
    { name: "Tom", state: "waiting" },
    { name: "Pia", state: "failed" },
  ] as const;

  const lines = describeMail({ ...(await eventOf("statusChange", {})), mailed: [...mailed] });

  expect(lines.map(({ text }) => text)).toEqual([
    "Mail waiting for Tom",
    "Mailed Ada and Sam",
    "Mail failed for Pia",
  ]);
});

test("a change that is still in the outbox is in the history, marked unsent", async () => {
  const { phone, task } = await offlinePhone();
  await phone.moveTask(task, "fixed", "Regrouted");

  expect(await readTimeline(phone.db(), await scopeOf(phone), task.id)).toMatchObject([
    { actor: "Sam Berg", note: "Regrouted", isUnsent: true },
  ]);
});
