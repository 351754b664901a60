import { ENTITY_NAMES, type PullResponse, type PushResponse } from "@plumbmark/shared";
import type { SyncedRow, UpdatePayload } from "@plumbmark/shared";
import { expect } from "vitest";
import { rows, type OutboxItem } from "../../apps/mobile/src/db/schema";
import { wireClient, type WireClient } from "../support/wireClient";
import { maySee, taskIdOf } from "./oracle";
import type { Run, Stretch } from "./run";

const byId = (list: { id: string }[]) => Object.fromEntries(list.map((row) => [row.id, row]));

function valuesSetBy({ op, payload }: OutboxItem): object {
  if (op === "create") return payload;
  if (op === "statusChange") return { status: payload.to };
  if (op !== "update") return { deleted: op === "delete" };
  const changes = Object.entries(payload as UpdatePayload);
  return Object.fromEntries(changes.map(([field, { to }]) => [field, to]));
}

export async function expectWaitingEditsToShow({ handsets }: Run) {
  for (const { phone, member } of handsets) {
    const waiting = await phone().outbox();
    for (const id of new Set(waiting.map(({ entityId }) => entityId))) {
      const items = waiting.filter(({ entityId }) => entityId === id);
      const shown = await phone().row(items[0].entity, id);
      const hasLeftPhone = shown === null && items[0].op !== "create";
      if (hasLeftPhone) continue;
      const edited = Object.assign({}, ...items.map(valuesSetBy));
      expect(shown, `${member.name}'s waiting edits show`).toMatchObject(edited);
    }
  }
}

export async function expectNothingStuck({ handsets }: Run) {
  for (const { phone, member } of handsets) {
    const refusedIds = (await phone().outbox("refused")).map(({ entityId }) => entityId);
    const state = {
      waiting: await phone().outbox(),
      files: (await phone().unsentFiles()).filter(({ entityId }) => !refusedIds.includes(entityId)),
      problems: [phone().problem(), phone().account().sync.transfers.downloadProblem.get()],
      crashes: phone().controls.crashes.errors,
    };
    expect(state, `nothing is stuck for ${member.name}`).toEqual({
      waiting: [],
      files: [],
      problems: [null, null],
      crashes: [],
    });
  }
}

async function downloadAll(client: WireClient, since?: string): Promise<SyncedRow[]> {
  const { rows, more, cursor } = await client.pull(since);
  return [...Object.values(rows).flat(), ...(more ? await downloadAll(client, cursor) : [])];
}

export async function expectPhonesToEqualFreshDownloads({ backend, handsets, stretches }: Run) {
  const { day, moments } = stretches[stretches.length - 1];
  const stored = (await Promise.all(ENTITY_NAMES.map(backend.rows))).flat();

  for (const { phone, member } of handsets) {
    const shown = (await phone().db().select().from(rows)).map((row) => row.shown);
    const fresh = await downloadAll(wireClient(backend, member));
    const visible = stored.filter((row) =>
      maySee(moments[moments.length - 1], day, member.id, taskIdOf(row)),
    );
    expect(byId(shown), `${member.name}'s phone equals a fresh download`).toEqual(byId(fresh));
    expect(fresh.length, `a fresh download has all that ${member.name} may see`).toBe(
      visible.length,
    );
  }
}

/** The tasks that an answer gave anything away about. Null stands for a row that hangs on none. */
function tasksTouchedBy({ route, answer }: Stretch["requests"][number], photos: SyncedRow[]) {
  if (answer?.status !== 200) return [];
  if (route.startsWith("GET /media"))
    return photos.filter(({ id }) => route.includes(id)).map(taskIdOf);

  const { rows = {}, results = [] }: Partial<PullResponse & PushResponse> = JSON.parse(answer.body);
  const pushed = results.flatMap(({ row }) => (row ? [row as SyncedRow] : []));
  return [...Object.values(rows).flat(), ...pushed].map(taskIdOf);
}

export async function expectNoLeak({ backend, stretches }: Run) {
  const photos = await backend.rows("photo");
  for (const { day, moments, requests } of stretches) {
    for (const request of requests) {
      const leaked = [...new Set(tasksTouchedBy(request, photos))].filter(
        (taskId) => !moments.some((moment) => maySee(moment, day, request.memberId, taskId)),
      );
      expect(leaked, `${request.route} holds only what its user may see`).toEqual([]);
    }
  }
}
