import { AppState } from "react-native";
import { appState } from "./appState";

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("being %s counts as the foreground: %s", (state, expected) => {
  AppState.currentState = state;

  expect(appState.isForeground()).toBe(expected);
});

test("only becoming active calls the listener", () => {
  const listener = jest.fn();
  appState.onForeground(listener);
  const [, changeTo] = AppState.addEventListener.mock.lastCall;

  for (const state of ["inactive", "background", "active"]) changeTo(state);

  expect(listener).toHaveBeenCalledTimes(1);
});
