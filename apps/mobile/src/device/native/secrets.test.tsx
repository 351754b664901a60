import * as SecureStore from "expo-secure-store";
import { secrets } from "./secrets";

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test("a secret is read back", async () => {
  await secrets.set("session", "abc");

  expect(await secrets.get("session")).toBe("abc");
});

test("a removed secret is gone", async () => {
  await secrets.set("session", "abc");

  await secrets.remove("session");

  expect(await secrets.get("session")).toBeNull();
});

test("a secret stays on this phone", async () => {
  await secrets.set("session", "abc");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("session", "abc", {
    keychainAccessible: "after first unlock, this device only",
  });
});
