import { expect, test, vi } from "vitest";
import { capabilitiesXml } from "../../../../../dev/wmts/capabilities";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { findLayers } from "./layers";

const SERVICE = "https://maps.invalid/wmts";

async function aPhoneThatGets(status: number, body: string) {
  const { phone } = await phoneOnFake("admin");
  return { ...phone.device, fetch: vi.fn().mockResolvedValue({ status, text: async () => body }) };
}

test("a map service is sent none of our headers", async () => {
  const device = await aPhoneThatGets(200, capabilitiesXml(SERVICE));

  await findLayers(device, SERVICE);

  expect(device.fetch.mock.calls.map(([, request]) => request.headers)).toEqual([{}]);
});

test("a tile template is a layer, whatever its server would answer", async () => {
  const device = await aPhoneThatGets(500, "");

  expect(await findLayers(device, "https://maps.invalid/{z}/{x}/{y}.png")).toMatchObject([
    { title: "maps.invalid", usable: true },
  ]);
});

test("a release build refuses tiles that it couldn't load", async () => {
  const device = { ...(await aPhoneThatGets(500, "")), apiUrl: "https://plumbmark.invalid" };

  expect(await findLayers(device, "http://maps.invalid/{z}/{x}/{y}.png")).toMatchObject([
    { usable: false },
  ]);
});

test("a service that wants a key is reported by its status", async () => {
  const device = await aPhoneThatGets(403, "Forbidden");

  await expect(findLayers(device, SERVICE)).rejects.toThrow("answered with error 403");
});

test("a service's own reason is passed on", async () => {
  const report =
    "<ExceptionReport><Exception><ExceptionText>Key expired</ExceptionText></Exception></ExceptionReport>";

  await expect(findLayers(await aPhoneThatGets(400, report), SERVICE)).rejects.toThrow(
    "Key expired",
  );
});

test("a silent service isn't taken for our own server", async () => {
  const device = await aPhoneThatGets(200, "");
  device.fetch.mockRejectedValue(new TypeError("Network request failed"));

  await expect(findLayers(device, SERVICE)).rejects.toThrow("The map service didn't answer.");
});
