import { expect, test } from "@jest/globals";
import { act, waitFor } from "@testing-library/react-native";
import { openApp, phoneOf, realServer, see, tap, type } from "../support/app";

const server = realServer();

/** The second recording's photo is the upright one, taken further north. */
async function createTaskFromSecondRecording() {
  const site = await server.aSite();
  const phone = await phoneOf(server, site.supervisor);
  openApp(phone, `/projects/${site.id}`);

  await tap(/^Site walk/, "Start recording");
  phone.controls.nextPhotos([{ width: 400, height: 300 }]);
  await tap("Take photo", "Next recording");
  await see("Recording 2");
  act(() => phone.controls.setFix({ lat: 59.9081, lng: 10.7542, accuracy: 8 }));
  phone.controls.nextPhotos([{ width: 300, height: 500 }]);
  await tap("Take photo", "Finish walk", "Recording 2");

  await see("59.908100, 10.754200");
  await tap("Create task from this photo");
  await type("Title", "Scaffold tie missing");
  await tap("Area", "Floor 2", "Company", "Bright Paint", "Save");
  return site;
}

test("a task made from the second recording holds its frame's GPS position", async () => {
  const site = await createTaskFromSecondRecording();

  await waitFor(async () =>
    expect(await site.supervisor.rows("task")).toMatchObject([
      { title: "Scaffold tie missing", lat: 59.9081, lng: 10.7542 },
    ]),
  );
});

test("its contractor gets the frame's photo, and no other of the walk", async () => {
  const site = await createTaskFromSecondRecording();

  await waitFor(async () =>
    expect(await site.painter.rows("photo")).toMatchObject([
      {
        parentType: "task",
        width: 300,
        height: 500,
        remoteUrl: expect.stringMatching(/^\/media\//),
      },
    ]),
  );
});
