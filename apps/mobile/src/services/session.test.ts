import { projectsResponseSchema } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";

async function withExpiredAccessToken() {
  const scene = await phoneOnFake();
  scene.backend.expireAccessTokens();
  const listProjects = () => scene.phone.account().api.get("/projects", projectsResponseSchema);
  return { ...scene, listProjects };
}

test("calls that are refused together share one refresh", async () => {
  const { backend, listProjects } = await withExpiredAccessToken();

  await Promise.all([listProjects(), listProjects(), listProjects()]);

  expect(backend.requestsTo("POST /auth/refresh")).toHaveLength(1);
});

test("a call that outlasts two access tokens doesn't sign the person out", async () => {
  const { backend, listProjects } = await withExpiredAccessToken();
  backend.beforeNext("GET /projects", async () => {
    await listProjects();
    backend.expireAccessTokens();
  });

  expect((await listProjects()).projects).toHaveLength(1);
});

test("rotated tokens are still there after the app has been killed", async () => {
  const { backend, phone, listProjects } = await withExpiredAccessToken();
  for (let refreshes = 0; refreshes < 2; refreshes += 1) {
    await listProjects();
    backend.expireAccessTokens();
  }

  const restarted = await phone.restart(backend);

  expect(restarted.problem()).toBeNull();
});

test.each(["offline", "lostAnswer", "loginPage", "proxyBlock", "429", "500"] as const)(
  "a refresh that meets %s is tried again later",
  async (mode) => {
    const { backend, phone } = await withExpiredAccessToken();
    backend.setMode(mode, "POST /auth/refresh");
    await phone.sync();
    backend.setMode("normal");

    await phone.sync();

    expect(phone.problem()).toBeNull();
  },
);

test.each(["400", "401"] as const)("a refresh refused with %s leads to sign-in", async (mode) => {
  const { backend, phone } = await withExpiredAccessToken();
  backend.setMode(mode, "POST /auth/refresh");

  await phone.sync();

  expect(phone.auth.state.get()).toEqual({ phase: "signedOut", hasExpired: true });
});

test("a 401 to a token that was just refreshed leads to sign-in", async () => {
  const { backend, phone } = await phoneOnFake();
  backend.setMode("401", "GET /sync/pull");

  await phone.sync();

  expect(phone.auth.state.get()).toEqual({ phase: "signedOut", hasExpired: true });
});
