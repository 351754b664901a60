import { expect, test } from "vitest";
import { anId } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { aSite } from "../../../../test/support/site";
import { refreshProjectList } from "./projectList";

/** The supervisor has been deactivated in one project while another is open. */
async function withLostProject() {
  const scene = await phoneOnFake();
  const { backend, phone, site } = scene;
  const other = backend.addSite(aSite({ projectId: anId(), mailDomain: "example.org" }));
  backend.put("member", { ...other.viewer, userId: site.supervisor.userId });
  phone.account().sync.openProject(other.project.id);
  await phone.settled();
  backend.put("member", { ...site.supervisor, active: false });

  const refresh = () => refreshProjectList(phone.account()).then(phone.settled);
  return { ...scene, refresh };
}

test("a project that is no longer listed leaves the phone without being opened", async () => {
  const { phone, refresh } = await withLostProject();

  await refresh();

  expect([await phone.rows("project"), await phone.rows("task")]).toEqual([[], []]);
});

test("a project that has left the phone isn't asked for again", async () => {
  const { backend, refresh } = await withLostProject();
  await refresh();
  backend.requests.length = 0;

  await refresh();

  expect(backend.requestsTo("GET /sync/pull")).toEqual([]);
});
