import { beforeAll, expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { openApp, phoneOf, realServer, see, tap, type RealSite } from "../support/app";
import { aJpeg, photoOn } from "../support/server/files";

const server = realServer();
const TITLES = [..."ABCDEFGHIJ"].map((room) => `Crack in room ${room}`);
let site: RealSite;

beforeAll(async () => {
  site = await server.aSite();
  await site.admin.upload("project", site.id, await aJpeg({ colour: "teal" }));
  for (const title of TITLES) {
    const photo = photoOn(await site.openTask({ title }));
    await site.supervisor.save(photo);
    await site.supervisor.upload("photo", photo.entityId, await aJpeg());
  }
});

async function reportOnTenTasks() {
  const phone = await phoneOf(server, site.supervisor);
  openApp(phone, `/projects/${site.id}/tasks`);
  await tap("Select tasks", "Select all", "With 10 tasks…", "Make a report");
  await see("The report is ready.");
  return { phone, html: phone.controls.prints[0].html };
}

test("a report of ten selected tasks has the logo", async () => {
  const [project] = await site.admin.rows("project");
  const logo = await site.admin.call(`${project.logoUrl}`);

  const { html } = await reportOnTenTasks();

  expect(html).toContain(`base64,${Buffer.from(logo.bytes).toString("base64")}`);
});

test("it has all ten tasks, each followed by its photo", async () => {
  const { html } = await reportOnTenTasks();

  expect(html.match(/Crack in room .|<img src="data:image\/jpeg/g)).toEqual(
    TITLES.flatMap((title) => [title, '<img src="data:image/jpeg']),
  );
});

test("Share opens the share sheet with the PDF", async () => {
  const { phone } = await reportOnTenTasks();

  await tap("Share");

  await waitFor(() =>
    expect(phone.controls.sharedPaths).toEqual([
      expect.stringMatching(/\/Harbour-House-Task-report-[\d-]+\.pdf$/),
    ]),
  );
});
