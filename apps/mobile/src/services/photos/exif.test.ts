import { expect, test } from "vitest";
import { readPosition, readTakenAt } from "./exif";

test("a photo's time is read with its offset", () => {
  expect(
    readTakenAt({ DateTimeOriginal: "2027:01:07 09:41:00", OffsetTimeOriginal: "+01:00" }),
  ).toBe("2027-01-07T08:41:00.000Z");
});

test.each([undefined, "0000:00:00 00:00:00", "    :  :     :  :  "])(
  "%j is no time",
  (DateTimeOriginal) => {
    expect(readTakenAt({ DateTimeOriginal })).toBeNull();
  },
);

test.each([
  ["iOS", 33.5, 70.25],
  ["Android", -33.5, -70.25],
])("a place south and west is negative as %s writes it", (_system, GPSLatitude, GPSLongitude) => {
  expect(
    readPosition({ GPSLatitude, GPSLatitudeRef: "S", GPSLongitude, GPSLongitudeRef: "W" }),
  ).toEqual({ lat: -33.5, lng: -70.25 });
});

test("a place that Android has blanked is no place", () => {
  expect(readPosition({ GPSLatitude: 0, GPSLongitude: 0 })).toBeNull();
});
