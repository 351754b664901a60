import * as ExpoLocation from "expo-location";
import { phoneLocation } from "./location";

jest.mock("expo-location");

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: true };

const remove = jest.fn();
let location;

beforeEach(() => {
  location = phoneLocation(new Map());
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  ExpoLocation.watchPositionAsync.mockResolvedValue({ remove });
});

async function permissionAfterAnswering(answer, later) {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(later);
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  await location.requestPermission();
  return location.permission();
}

async function fixesFrom(accuracy) {
  const fixes = [];
  await location.watch((fix) => fixes.push(fix));
  const [, report] = ExpoLocation.watchPositionAsync.mock.lastCall;
  report({ coords: { latitude: 59.9, longitude: 10.7, accuracy } });
  return fixes;
}

test("a refusal reads as denied", async () => {
  expect(await permissionAfterAnswering(DENIED, DENIED)).toBe("denied");
});

test("a one-time permission that has run out may be asked for again", async () => {
  expect(await permissionAfterAnswering(GRANTED, DENIED)).toBe("undetermined");
});

test("a permission that was later blocked reads as denied", async () => {
  expect(await permissionAfterAnswering(GRANTED, { ...DENIED, canAskAgain: false })).toBe("denied");
});

test("a position is reported with its accuracy", async () => {
  expect(await fixesFrom(8)).toEqual([{ lat: 59.9, lng: 10.7, accuracy: 8 }]);
});

test("an accuracy of 0 is an unknown one, not a perfect one", async () => {
  expect(await fixesFrom(0)).toEqual([{ lat: 59.9, lng: 10.7, accuracy: null }]);
});

test("a position that iOS marks as invalid is no fix", async () => {
  expect(await fixesFrom(-1)).toEqual([]);
});

test("watching fails when location is switched off", async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(location.watch(jest.fn())).rejects.toThrow("Location is switched off.");
});

test("stopping ends the watch", async () => {
  const stop = await location.watch(jest.fn());

  stop();

  expect(remove).toHaveBeenCalledTimes(1);
});
