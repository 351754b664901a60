import { expect, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
  aFakeSite,
  button,
  killApp,
  openApp,
  phoneOf,
  see,
  tap,
  type TestDevice,
} from "../support/app";

async function startRecording(prepare?: (controls: TestDevice["controls"]) => void) {
  const scene = aFakeSite();
  const phone = await phoneOf(scene.backend, scene.site.supervisor);
  prepare?.(phone.controls);
  openApp(phone, `${scene.home}/walks`);
  await tap("Start recording");
  await see("Recording 1");
  return { ...scene, phone };
}

async function speak() {
  await tap("Voice note", /^Stop/);
  await see(/1 voice note/);
}

test("the screen stays awake during a walk", async () => {
  const { phone } = await startRecording();

  await see("GPS within 5 m");

  expect(phone.controls.isKeptAwake()).toBe(true);
});

test("finishing a walk lets go of the GPS", async () => {
  const { phone } = await startRecording();
  await see("GPS within 5 m");

  await tap("Finish walk");

  await waitFor(() => expect(phone.controls.isWatchingLocation()).toBe(false));
});

test("the back arrow asks before it ends a walk", async () => {
  await startRecording();

  await tap("Back");

  expect(await see("Finish this walk?")).toBeOnTheScreen();
});

test("a walk goes on after the app was killed, with all that it had", async () => {
  const { backend, home, phone } = await startRecording();
  act(() => phone.controls.setAirplaneMode(true));
  await tap("Take photo");
  await see(/1 photo/);

  openApp(await killApp(backend, phone), `${home}/walks`);
  await tap("Continue walk");

  await waitFor(() =>
    expect(backend.rows("siteWalk")).toMatchObject([
      {
        track: [{ lat: 59.9075 }],
        recordings: [{ photoIds: [expect.any(String)] }, { endT: null }],
      },
    ]),
  );
});

test("without location permission a walk still takes photos", async () => {
  await startRecording((controls) => controls.setLocationPermission("denied"));

  await tap("Take photo", "Finish walk");

  expect(await see("No GPS position")).toBeOnTheScreen();
});

test("location that was switched off can be tried again", async () => {
  const { phone } = await startRecording((controls) => controls.switchLocation(false));
  await see(/^Location is off/);

  phone.controls.switchLocation(true);
  await tap(/^Location is off/);

  expect(await see("GPS within 5 m")).toBeOnTheScreen();
});

test("a task from a photo taken with a 31 m fix asks for a pin by hand", async () => {
  await startRecording((controls) => controls.setFix({ lat: 59.9, lng: 10.7, accuracy: 31 }));

  await tap("Take photo", "Finish walk", "Create task from this photo");

  expect(await see("This photo has no GPS position. Place the pin by hand.")).toBeOnTheScreen();
});

test("without the camera a walk takes photos from the gallery", async () => {
  await startRecording((controls) => controls.allowCamera(false));

  await tap("Gallery");

  expect(await see("1 photo · 0 voice notes")).toBeOnTheScreen();
});

test("without the microphone a voice note says what to do", async () => {
  await startRecording((controls) => controls.allowMicrophone(false));

  await tap("Voice note");

  expect(await see(/^The microphone is off for Plumbmark/)).toBeOnTheScreen();
});

test("a note that is being spoken is kept when its recording ends", async () => {
  await startRecording();

  await tap("Voice note", "Next recording", "Finish walk");

  expect(await button(/^Play the voice note/)).toBeOnTheScreen();
});

test("a voice note stops when another recording is chosen", async () => {
  const { phone } = await startRecording();
  await speak();
  await tap("Next recording", "Finish walk", /^Play the voice note/);
  await waitFor(() => expect(phone.controls.playingUris()).toHaveLength(1));

  await tap("Recording 2");

  await waitFor(() => expect(phone.controls.playingUris()).toEqual([]));
});

test("a review steps from photo to photo", async () => {
  const { phone } = await startRecording();
  await tap("Take photo");
  act(() => phone.controls.setFix({ lat: 59.91, lng: 10.76, accuracy: 4 }));
  await tap("Take photo", "Finish walk");

  await tap("Next photo");

  expect(await see("59.910000, 10.760000")).toBeOnTheScreen();
});

async function reviewAsViewer() {
  const { backend, openAs } = await startRecording();
  await speak();
  await tap("Take photo", "Finish walk");
  await waitFor(() => expect(backend.rows("siteWalk")[0].endedAt).toBeTruthy());
  await waitFor(() => expect(backend.rows("voiceNote")[0].remoteUrl).toBeTruthy());
  const phone = await openAs("viewer", "/walks");
  await tap(/1 recording/);
  return phone;
}

test("a viewer hears a voice note from another phone", async () => {
  const phone = await reviewAsViewer();

  await tap(/^Play the voice note/);

  await waitFor(() =>
    expect(phone.controls.playingUris()).toEqual([expect.stringContaining("/downloads/")]),
  );
});

test("a viewer is offered no task from a photo", async () => {
  await reviewAsViewer();

  await see("Photo 1 of 1");

  expect(screen.queryByText("Create task from this photo")).toBeNull();
});
