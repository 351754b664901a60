import { expect, test } from "vitest";
import { anId } from "../support/builders";
import { PASSWORD } from "../support/site";
import { wireClient } from "../support/wireClient";
import type { SetScene } from "./scene";

export function accountContract(setScene: SetScene) {
  async function signedIn() {
    const { tiler, backend, site } = await setScene();
    const refresh = (refreshToken: string) => tiler.call("/auth/refresh", { refreshToken });
    return { tiler, refresh, first: (await backend.sessionOf(site.tiler)).refreshToken };
  }

  test("an address signs in whatever its case", async () => {
    const { tiler, site } = await setScene();
    const email = site.tiler.email.toUpperCase();

    const { body } = await tiler.call("/auth/login", { email, password: PASSWORD });

    expect(body.user).toMatchObject({ id: site.tiler.userId, canCreateProjects: false });
  });

  test("a wrong password has a code of its own", async () => {
    const { tiler, site } = await setScene();

    const answer = await tiler.call("/auth/login", { email: site.tiler.email, password: "guess" });

    expect(answer).toMatchObject({ status: 401, body: { code: "wrongPassword" } });
  });

  test("a made-up access token is a 401", async () => {
    const { backend, site } = await setScene();
    const session = { ...(await backend.sessionOf(site.admin)), accessToken: "made-up" };
    const stranger = wireClient({ ...backend, sessionOf: () => session }, site.admin);

    expect(await stranger.call("/projects")).toMatchObject({
      status: 401,
      body: { code: "unauthorized" },
    });
  });

  test("a refresh token works again while its successor is unused", async () => {
    const { refresh, first } = await signedIn();
    await refresh(first);

    expect((await refresh(first)).status).toBe(200);
  });

  test("a refresh token ends once its successor has been used", async () => {
    const { refresh, first } = await signedIn();
    await refresh((await refresh(first)).body.refreshToken);

    expect((await refresh(first)).status).toBe(401);
  });

  test("signing out ends the refresh token", async () => {
    const { tiler, refresh, first } = await signedIn();
    await tiler.call("/auth/logout", { refreshToken: first });

    expect((await refresh(first)).status).toBe(401);
  });

  test.each([
    ["tiler", 1],
    ["painter", 0],
  ] as const)("the %s's project card counts %i open tasks", async (person, openTaskCount) => {
    const { body } = await (await setScene())[person].call("/projects");

    expect(body.projects).toMatchObject([
      { name: "Harbour Yard", role: "contractor", openTaskCount },
    ]);
  });

  test.each([
    ["admin", 200],
    ["supervisor", 403],
  ] as const)("the %s's new project gets a %i", async (person, status) => {
    const project = { id: anId(), name: "Mill Lane", timeZone: "UTC", companyName: "Builders" };

    expect((await (await setScene())[person].call("/projects", project)).status).toBe(status);
  });

  test.each([
    ["admin", 200],
    ["supervisor", 403],
  ] as const)("the %s's invitation gets a %i", async (person, status) => {
    const scene = await setScene();
    const { project, tilers } = scene.site;
    const invitation = { email: "new@example.com", role: "contractor", companyId: tilers.id };

    const answer = await scene[person].call(`/projects/${project.id}/invitations`, invitation);

    expect(answer.status).toBe(status);
  });
}
