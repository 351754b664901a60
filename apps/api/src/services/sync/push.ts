import { randomUUID } from "node:crypto";
import { insertMany, pushSource, tables } from "@plumbmark/db";
import {
  judgePush,
  timeOrderedId,
  type EntityRow,
  type PushRequest,
  type PushResponse,
} from "@plumbmark/shared";
import type { Dependencies } from "../../dependencies";
import { refreshModelSet } from "../drawings/modelSet";
import { queueChangeMails } from "../mail/queueChangeMails";
import { needMember } from "../projects/membership";
import { writeProject } from "../projects/transactions";

/** The changes, their history, their receipts and their mail commit together or not at all. */
export function push(
  dependencies: Dependencies,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  return writeProject(dependencies, request.projectId, async (project) => {
    const { tx, now, counters } = project;
    const { id: memberId } = await needMember(project, userId);
    const judged = await judgePush(pushSource(tx, request.projectId, memberId), request, {
      memberId,
      now,
      lastTaskNumber: counters.lastTaskNumber,
      newId: () => timeOrderedId(randomUUID(), now),
    });

    counters.lastTaskNumber = judged.lastTaskNumber;
    const saved = await project.save(judged.writes);
    const receipts = judged.newReceipts.map((receipt) => ({ ...receipt, memberId }));
    await insertMany(tx, tables.receipt, receipts);
    await queueChangeMails(dependencies, project, judged.taskChanges);
    if (saved.some(isDiscipline)) await refreshModelSet(dependencies, project);

    return { results: await judged.results(saved) };
  });
}

function isDiscipline(subject: EntityRow): boolean {
  return subject.entity === "drawing" && subject.row.modelUrl !== null;
}
