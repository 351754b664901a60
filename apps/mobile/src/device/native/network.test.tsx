import NetInfo from "@react-native-community/netinfo";
import { watchNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("the reachability probe never runs", () => {
  watchNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("a connection of %s is reported as %s", (isConnected, expected) => {
  const listener = jest.fn();
  watchNetwork().onChange(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
