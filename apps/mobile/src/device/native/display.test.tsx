import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { holdDisplay } from "./display";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("the splash is held from the start", () => {
  holdDisplay();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test("the splash goes when the app says so", () => {
  holdDisplay().hideSplash();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test("ending one hold on the screen leaves another in place", async () => {
  const display = holdDisplay();
  const stopFirst = display.keepAwake();
  display.keepAwake();

  await stopFirst();

  const ended = deactivateKeepAwake.mock.calls.flat();
  const tags = activateKeepAwakeAsync.mock.calls.flat();
  expect(tags.map((tag) => ended.includes(tag))).toEqual([true, false]);
});
