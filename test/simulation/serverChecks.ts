import { readDiff } from "@plumbmark/shared";
import type { HistoryEntry, PushResult, Task, UpdatePayload } from "@plumbmark/shared";
import { expect } from "vitest";
import { outbox } from "../../apps/mobile/src/db/schema";
import { tinyJpeg } from "../support/tinyJpeg";
import { recipientIds } from "./oracle";
import type { Run, SavedItem } from "./run";

const EDITED_FIELDS = ["title", "description", "responsibleCompanyId"] as const;

export type Aftermath = Awaited<ReturnType<typeof readAftermath>>;

/** What the server holds after a run, and what became of each saved item on its phone. */
export async function readAftermath(run: Run) {
  const { backend, handsets, saved } = run;
  const left = (
    await Promise.all(handsets.map(({ phone }) => phone().db().select().from(outbox)))
  ).flat();
  const items = saved.map((item) => {
    const kept = left.find(({ id }) => id === item.id);
    return { ...item, outcome: kept?.state ?? "accepted", message: kept?.message ?? undefined };
  });
  return {
    ...run,
    items,
    taken: items.filter(({ outcome }) => outcome !== "refused"),
    tasks: await backend.rows("task"),
    history: await backend.rows("historyEntry"),
  };
}

function isEntryOf({ entityId, op, payload, at }: Omit<SavedItem, "message">, entry: HistoryEntry) {
  if (entry.entityId !== entityId || entry.action !== op) return false;
  // A move that follows someone else's later one is dated with that, so its note tells it apart.
  return payload.note
    ? entry.note === payload.note && entry.at >= at
    : entry.at === at && !entry.note;
}

export function expectEachItemSettledOnce({ items, history, stretches }: Aftermath) {
  const results = stretches
    .flatMap(({ requests }) => requests)
    .filter(({ route, answer }) => route === "POST /sync/push" && answer?.status === 200)
    .flatMap(({ answer }): PushResult[] => JSON.parse(String(answer?.body)).results);

  for (const item of items) {
    const answers = results.filter(({ id }) => id === item.id);
    const told = new Set(answers.map(({ outcome, message }) => `${outcome}: ${message}`));
    expect([...told], "every answer to an item is what its phone shows").toEqual([
      `${item.outcome}: ${item.message}`,
    ]);

    // A delete, a restore or a hand-over may find it already so. All else has a text of its own.
    const mayChangeNothing =
      ["delete", "restore"].includes(item.op) ||
      (item.op === "update" && "responsibleCompanyId" in item.payload);
    const entryCounts = item.outcome === "refused" ? [0] : [1, ...(mayChangeNothing ? [0] : [])];
    const entries = history.filter((entry) => isEntryOf(item, entry));
    expect(
      entryCounts,
      `history entries of the ${item.outcome} ${item.op} at ${item.at}`,
    ).toContain(entries.length);
  }
  const unasked = history.filter((entry) => !items.some((item) => isEntryOf(item, entry)));
  expect(unasked, "history holds only what someone saved, at its true time").toEqual([]);
}

export function expectNoServerFault({ stretches }: Aftermath) {
  const requests = stretches.flatMap((stretch) => stretch.requests);
  const faults = requests.filter(({ answer }) => answer && answer.status >= 500);
  expect(
    faults.map(({ route }) => route),
    "the server itself never fails",
  ).toEqual([]);
}

export async function expectPhotosToHaveTheirBytes({ backend, taken }: Aftermath) {
  const photos = await backend.rows("photo");
  for (const { entityId, at } of taken.filter(({ entity }) => entity === "photo")) {
    const address = photos.find(({ id }) => id === entityId)?.remoteUrl;
    expect(address && (await backend.readFile(address)), "a photo has its bytes").toEqual(
      tinyJpeg(at),
    );
  }
}

export function expectUnbrokenNumbers({ tasks }: Aftermath) {
  const numbers = tasks.map(({ number }) => Number(number)).sort((a, b) => a - b);
  expect(numbers, "task numbers are unique, with no gap").toEqual(
    tasks.map((_, index) => index + 1),
  );
}

/** Each value that the server took for a field, in the order that people truly wrote them. */
function valuesWritten({ taken }: Aftermath, task: Task, field: string) {
  const writes = taken.filter(({ entityId, payload }) => entityId === task.id && field in payload);
  return writes.map(({ op, payload }) =>
    op === "create" ? payload[field] : (payload as UpdatePayload)[field].to,
  );
}

export function expectLaterEditsToStand(aftermath: Aftermath) {
  for (const task of aftermath.tasks) {
    for (const field of EDITED_FIELDS) {
      const values = valuesWritten(aftermath, task, field);
      // After a value has gone from A to B and back, an older edit from A still applies, by design.
      if (values.length === 0 || new Set(values).size < values.length) continue;
      expect(task[field], `the last ${field} written stands`).toBe(values.at(-1));
    }
  }
}

export function expectOverwrittenValuesInHistory(aftermath: Aftermath) {
  for (const task of aftermath.tasks) {
    const entries = aftermath.history.filter(({ entityId }) => entityId === task.id);
    const kept = entries
      .flatMap(({ diffJson }) => readDiff(diffJson))
      .flatMap(({ from, to }) => [from, to]);
    for (const field of EDITED_FIELDS) {
      const lost = valuesWritten(aftermath, task, field).filter(
        (value) => value !== task[field] && !kept.includes(value),
      );
      expect(lost, `every overwritten ${field} is in history`).toEqual([]);
    }
  }
}

function isAppliedMove({ action, diffJson }: HistoryEntry) {
  const [change] = readDiff(diffJson);
  return action === "statusChange" && !change.conflict && change.from !== change.to;
}

export function expectNoStaleMove({ tasks, history, items }: Aftermath) {
  for (const task of tasks) {
    const moves = history.filter((entry) => entry.entityId === task.id && isAppliedMove(entry));
    let status: unknown = "draft";
    for (const [moveCount, entry] of moves.entries()) {
      const sent = items.find((item) => isEntryOf(item, entry))?.payload;
      expect(sent, "an applied move had seen every move before it").toMatchObject({
        from: status,
        moveCount,
      });
      status = sent?.to;
    }
    expect(task, "a task stands where its moves in history lead").toMatchObject({
      status,
      moveCount: moves.length,
    });
  }
}

export async function expectOneNoticeForEachRecipient({ backend, history, stretches }: Aftermath) {
  const notices = await backend.rows("notice");
  const commits = stretches.flatMap(({ day, moments }) =>
    moments.map((moment) => ({ day, moment })),
  );
  const deletedIds = new Set<string>();

  for (const entry of history) {
    if (entry.action === "delete") deletedIds.add(entry.entityId);
    if (entry.action === "restore") deletedIds.delete(entry.entityId);
    if (entry.action !== "statusChange") continue;

    const [{ day, moment }] = commits.filter((commit) => commit.moment.entryIds.has(entry.id));
    const isMailed = isAppliedMove(entry) && !deletedIds.has(entry.entityId);
    const expected = isMailed ? recipientIds(moment, day, entry.entityId) : [];
    const notified = notices.filter(({ historyEntryId }) => historyEntryId === entry.id);
    expect(
      notified.map(({ memberId }) => memberId).sort(),
      `the notices of the move at ${entry.at}`,
    ).toEqual(expected.sort());
  }
}
