import Constants from "expo-constants";
import { Platform } from "react-native";
import { phoneDevice } from "./phoneDevice";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.0", extra: {} } }));
jest.mock("@sentry/react-native", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("./audio", () => ({}));
jest.mock("./sqlite", () => ({}));
jest.mock("./DatePicker", () => ({}));
jest.mock("./WebView", () => ({}));
jest.mock("./SiteMap", () => ({ SiteMap: "the map" }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.test/";
  Constants.expoConfig.extra.hasMapsKey = false;
});

test("the server's address loses its last slash", () => {
  expect(phoneDevice().apiUrl).toBe("https://api.test");
});

test("a build without a server's address says which setting is missing", () => {
  process.env.EXPO_PUBLIC_API_URL = "";

  expect(phoneDevice).toThrow("Set EXPO_PUBLIC_API_URL");
});

test("without a maps key only iOS has a map", () => {
  expect(phoneDevice().views.Map).toBe(Platform.select({ ios: "the map", android: null }));
});

test("with a maps key there is a map", () => {
  Constants.expoConfig.extra.hasMapsKey = true;

  expect(phoneDevice().views.Map).toBe("the map");
});
