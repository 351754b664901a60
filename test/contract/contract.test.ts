import { afterAll, beforeAll, describe } from "vitest";
import { startTestServer, type TestServer } from "../support/server";
import { peopleOn, siteOnFake } from "../support/siteOn";
import { siteOnServer } from "../support/siteOnServer";
import { anId } from "../support/builders";
import { aSite } from "../support/site";
import { accountContract } from "./accounts";
import { conflictContract } from "./conflicts";
import { fileContract } from "./files";
import { pullContract } from "./pull";
import { pushContract } from "./push";
import { roleContract } from "./roles";
import type { SetScene } from "./scene";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { RUN_JOBS: "false" } });
});
afterAll(() => server.stop());

const onFakeBackend: SetScene = async () => {
  const scene = await siteOnFake();
  const other = aSite({ projectId: anId(), mailDomain: "example.org" });
  return {
    ...scene,
    setTime: scene.clock.set,
    addOtherSite: async () => scene.backend.addSite(other),
  };
};

const onRealApi: SetScene = async () => {
  const { backend, site, clock } = await siteOnServer(server);
  return {
    ...(await peopleOn(backend, site)),
    backend,
    setTime: clock.freeze,
    addOtherSite: async () => (await siteOnServer(server)).site,
  };
};

describe.each([
  ["the fake backend", onFakeBackend],
  ["the real API", onRealApi],
])("%s", (_name, setScene) => {
  describe("accounts", () => accountContract(setScene));
  describe("push", () => pushContract(setScene));
  describe("conflicts", () => conflictContract(setScene));
  describe("pull", () => pullContract(setScene));
  describe("roles", () => roleContract(setScene));
  describe("files", () => fileContract(setScene));
});
