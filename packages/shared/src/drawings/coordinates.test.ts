import { expect, test } from "vitest";
import { readCoordinates } from "./coordinates";

test.each([
  "59.9075, 10.7525",
  "59.9075,10.7525",
  " 59.9075\t10.7525\n",
  "(59.9075, 10.7525)",
  "59,9075; 10,7525",
  "59,9075, 10,7525",
  "59,9075 10,7525",
  "59.9075° N, 10.7525° E",
  "n59.9075 e10.7525",
  `59°54'27"N 10°45'09"E`,
  "59° 54′ 27″ N, 10° 45′ 9″ E",
  "N 59°54.45' E 10°45.15'",
])("%j is the same place as the plain form", (typed) => {
  expect(readCoordinates(typed)).toEqual({
    lat: expect.closeTo(59.9075, 6),
    lng: expect.closeTo(10.7525, 6),
  });
});

test.each(["-33.5, -70.25", "−33.5, −70.25", "33.5 S, 70.25 W", "-33°30', -70°15'"])(
  "%j lies south and west",
  (typed) => {
    expect(readCoordinates(typed)).toEqual({ lat: -33.5, lng: -70.25 });
  },
);

test.each(["", "Quay Street", "59.9075", "59,9", "91, 10", "6642000, 598000", "10.75 E, 59.9 N"])(
  "%j is not a position",
  (typed) => {
    expect(readCoordinates(typed)).toBeNull();
  },
);
