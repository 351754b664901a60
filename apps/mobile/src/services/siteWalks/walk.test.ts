import { expect, test } from "vitest";
import { aPhoto } from "../../../../../test/support/builders";
import { nodeCamera, nodeImages } from "../../../../../test/support/device/photos";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { addFrame } from "./media";
import { keepPoint, pointAt } from "./track";
import { endRecording, startWalk, type Ending } from "./walk";

async function onAWalk() {
  const scene = await phoneOnFake("supervisor");
  const { phone, clock, site } = scene;
  const { cacheFile } = phone.controls;
  const walk = await startWalk(phone.account(), site.project.id);

  return {
    ...scene,
    walk,
    end: (ending: Ending) => endRecording(phone.account(), walk, ending),
    async walkTo(lat: number) {
      await clock.advance(40_000);
      await keepPoint(phone.db(), walk.id, pointAt({ lat, lng: 10, accuracy: 5 }, clock.now()));
    },
    async takePhoto(exif = {}) {
      const [{ uri }] = await nodeCamera(cacheFile).camera.takePhoto();
      await addFrame(phone.account(), nodeImages(cacheFile), walk, {
        picked: { uri, exif },
        position: null,
      });
    },
  };
}

test("walking sends nothing until the recording ends", async () => {
  const { backend, phone, walkTo } = await onAWalk();

  await walkTo(60.001);
  await phone.sync();

  expect(backend.rows("siteWalk")).toMatchObject([{ track: [] }]);
});

test("the server gets each point of two recordings once, in order", async () => {
  const { backend, phone, walkTo, end } = await onAWalk();

  await walkTo(60.001);
  await walkTo(60.002);
  await end({ next: "recording" });
  await walkTo(60.003);
  await end({ next: "finish" });
  await phone.sync();

  expect(backend.rows("siteWalk")[0].track.map(({ lat }) => lat)).toEqual([60.001, 60.002, 60.003]);
});

test("each recording lists the photos that were taken during it", async () => {
  const { takePhoto, end } = await onAWalk();

  await takePhoto();
  await takePhoto();
  await end({ next: "recording" });
  await takePhoto();
  const { recordings } = await end({ next: "finish" });

  expect(recordings.map(({ photoIds }) => photoIds.length)).toEqual([2, 1]);
});

test("an interrupted walk ends when it last recorded anything", async () => {
  const { clock, walkTo, end } = await onAWalk();
  await walkTo(60.001);
  await clock.advance(600_000);

  const { startedAt, endedAt } = await end({ next: "finish", wasInterrupted: true });

  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(40_000);
});

test("the position in a photo's tags doesn't get round the 30 m rule", async () => {
  const { phone, takePhoto } = await onAWalk();

  await takePhoto({
    GPSLatitude: 59.9,
    GPSLatitudeRef: "N",
    GPSLongitude: 10.7,
    GPSLongitudeRef: "E",
  });

  expect(await phone.rows("photo")).toMatchObject([{ lat: null, lng: null }]);
});

test("a recording's thousandth photo starts the next recording", async () => {
  const { backend, phone, walk, takePhoto } = await onAWalk();
  await phone.sync();
  const onWalk = {
    parentType: "siteWalk",
    parentId: walk.id,
    rootEntity: "siteWalk",
    rootId: walk.id,
  } as const;
  for (let count = 0; count < 999; count++) backend.put("photo", aPhoto(onWalk));
  await phone.sync();

  await takePhoto();

  const { recordings } = await phone.row("siteWalk", walk.id);
  expect(recordings.map(({ photoIds }) => photoIds.length)).toEqual([1_000, 0]);
});
