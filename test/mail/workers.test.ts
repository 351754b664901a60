import { expect, onTestFinished, test } from "vitest";
import { aProject, create, move, waitFor } from "../support/server";
import { startServerProcess } from "../support/server/processes";
import { serverForThisFile } from "../support/server/suite";

// This server only queues. The workers are processes of their own.
const server = await serverForThisFile({ environment: { RUN_JOBS: "false" } });

async function startWorker() {
  const worker = await startServerProcess({ ...server.environment, RUN_JOBS: "true" });
  onTestFinished(async () => void (await worker.kill("SIGKILL")));
  return worker;
}

/** Each of the tasks is pushed alone, and gives the project's admin one mail. */
async function openTasks(count: number) {
  const { admin, addArea } = await aProject(server);
  const areaId = await addArea({ kind: "floor", name: "Floor 1" });
  for (let index = 0; index < count; index++) {
    const task = create("task", {
      type: "snag",
      title: "Cracked tile",
      areaId,
      responsibleCompanyId: admin.companyId,
    });
    await admin.save(task, move(task.entityId, { from: "draft", to: "open", moveCount: 0 }));
  }
  return (mail: { to: string; subject: string }) =>
    mail.to === admin.email && mail.subject.includes("Open");
}

test("the mail of a worker that is killed in mid-send is sent by another a minute later", async () => {
  server.sink.behave("hang");
  const isOurs = await openTasks(1);
  const doomed = await startWorker();
  const cutOff = await waitFor("the send to be under way", () =>
    server.sink.unaccepted.find(isOurs),
  );
  await doomed.kill("SIGKILL");

  server.sink.behave("accept");
  await server.sql("update pgboss.job set started_on = started_on - interval '1 minute'");
  await startWorker();

  const mail = await waitFor("the mail", () => server.sink.mails.find(isOurs));
  expect(mail.messageId).toBe(cutOff.messageId);
  await server.idle();
});

test("two workers send each mail once", async () => {
  await Promise.all([startWorker(), startWorker()]);

  const isOurs = await openTasks(60);
  await server.idle();

  const subjects = server.sink.mails.filter(isOurs).map((mail) => mail.subject);
  expect([subjects.length, new Set(subjects).size]).toEqual([60, 60]);
});
