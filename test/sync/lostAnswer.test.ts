import { expect, onTestFinished, test } from "vitest";
import { startSecondServer } from "../support/siteOnServer";
import { tinyJpeg } from "../support/tinyJpeg";
import { wireClient } from "../support/wireClient";
import { useRealSite } from "./realSite";

const realSite = useRealSite({ RUN_JOBS: "true" });

/** A repeat goes to each of two servers, so that only PostgreSQL stands between them. */
async function withTwoServers() {
  const scene = await realSite();
  const { url, stop } = await startSecondServer(scene.server);
  onTestFinished(stop);
  const senders = [scene.supervisor, wireClient({ ...scene.backend, url }, scene.site.supervisor)];
  return { ...scene, senders, phone: await scene.phoneOf("supervisor") };
}

test("a push whose answer was lost, sent again twice at once, counts once", async () => {
  const { server, backend, site, phone, senders } = await withTwoServers();
  backend.beforeNext("POST /sync/push", () => undefined, "lostAnswer");
  const { id } = await phone.recordTask({ ...site.taskFields, title: "Loose rail" });
  await phone.settled();
  const lostPush = JSON.parse(String(backend.requestsTo("POST /sync/push").at(-1)?.body));

  await Promise.all(senders.map((sender) => sender.call("/sync/push", lostPush)));
  await phone.sync();
  await server.idle();

  const history = (await backend.rows("historyEntry")).filter(({ rootId }) => rootId === id);
  const mails = server.sink.mails.filter(({ subject }) => subject.includes("Loose rail"));
  expect({
    numbers: (await backend.rows("task")).map(({ number }) => number),
    history: history.map(({ action }) => action),
    mailed: mails.map(({ to }) => to).sort(),
    refused: await phone.outbox("refused"),
  }).toEqual({
    numbers: [1, 2],
    history: ["create", "statusChange"],
    mailed: [site.supervisor.email, site.tiler.email],
    refused: [],
  });
});

test("a photo whose answer was lost, sent again twice at once, is one photo", async () => {
  const { backend, task, phone, senders } = await withTwoServers();
  backend.beforeNext("POST /media", () => undefined, "lostAnswer");
  const { id } = await phone.addPhoto(task, tinyJpeg());
  await phone.settled();
  const stored = await backend.rows("photo");

  await Promise.all(senders.map((sender) => sender.upload("photo", id, tinyJpeg())));
  await phone.sync();

  expect(await backend.rows("photo")).toEqual(stored);
  expect(await backend.readFile(stored[0].remoteUrl)).toEqual(tinyJpeg());
  expect(await phone.unsentFiles()).toEqual([]);
});
