import { readCapabilities } from "@plumbmark/shared";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { startWmts } from ".";

const service = await startWmts();
afterAll(() => service.stop());

test("the app can use both of its layers", async () => {
  const xml = await (await fetch(service.url)).text();

  expect(readCapabilities(xml, service.url)).toMatchObject({
    layers: [
      {
        fields: {
          tileTemplate: `${service.url}/harbour/{z}/{y}/{x}.png`,
          minZoom: 12,
          maxZoom: 21,
        },
      },
      { title: "Pipes and cables", usable: true },
    ],
  });
});

test("the building is drawn at 59.9075, 10.7531", async () => {
  const tile = await (await fetch(`${service.url}/harbour/20/305044/555608.png`)).arrayBuffer();

  const pixel = await sharp(tile)
    .extract({ left: 172, top: 49, width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect(pixel.toString("hex")).toBe("d9b99bff");
});

test("a zoom that it doesn't offer is not found", async () => {
  expect((await fetch(`${service.url}/harbour/3/1/1.png`)).status).toBe(404);
});
