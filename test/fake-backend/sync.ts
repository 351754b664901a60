import {
  judgePush,
  parseOrRefuse,
  pullQuerySchema,
  pushRequestSchema,
  readPage,
} from "@plumbmark/shared";
import type { PushSource, Receipt } from "@plumbmark/shared";
import { anId } from "../support/builders";
import { enterProject, type Routes, type World } from "./route";

export function syncRoutes(world: World, pageSize: number): Routes {
  const { store, now } = world;
  const databaseId = anId();
  const receipts = new Map<string, Receipt>();

  function pushSource(projectId: string, memberId: string): PushSource {
    return {
      ...store.source(projectId),
      receipts: async (ids) => [...new Set(ids)].flatMap((id) => receipts.get(memberId + id) ?? []),
      idsInOtherProjects: async (entity, ids) =>
        store
          .rows(entity)
          .filter((row) => row.projectId !== projectId && ids.includes(row.id))
          .map((row) => row.id),
    };
  }

  return {
    async "POST /sync/push"({ input, user }) {
      const sender = user();
      const request = parseOrRefuse(pushRequestSchema, input);
      const { projectId } = request;
      const { member } = await enterProject(world, sender, projectId);
      const counters = store.countersOf(projectId);
      const context = { ...counters, memberId: member.id, now: now(), newId: anId };

      const judged = await judgePush(pushSource(projectId, member.id), request, context);
      counters.lastTaskNumber = judged.lastTaskNumber;
      for (const receipt of judged.newReceipts) receipts.set(member.id + receipt.id, receipt);
      return { results: await judged.results(store.write(projectId, judged.writes)) };
    },
    async "GET /sync/pull"({ input, user }) {
      const reader = user();
      const query = parseOrRefuse(pullQuerySchema, input);
      const { member, source } = await enterProject(world, reader, query.projectId);
      const { lastChangeNumber } = store.countersOf(query.projectId);
      const context = { memberId: member.id, now: now(), lastChangeNumber, databaseId, pageSize };
      return readPage(source, query, context);
    },
  };
}
