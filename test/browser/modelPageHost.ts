import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import type { Browser } from "@playwright/test";
import {
  modelPageHtml,
  modelScript,
  pageEventSchema,
  type PageCommand,
  type PageDiscipline,
  type PageEvent,
} from "@plumbmark/model-viewer";
import sharp from "sharp";
import { onTestFinished, vi } from "vitest";
import { ifcText, type BoxElement } from "../../dev/demo/modelIfc";
import { convertModel } from "../../packages/convert/src/models/convertModel";

export const MIDDLE = { x: 150, y: 200 };

/** Converts the elements and stores them in the folder, as the server and the app would. */
export async function writeDiscipline(
  folder: string,
  id: string,
  elements: BoxElement[],
): Promise<PageDiscipline> {
  const inputPath = join(folder, `${id}.ifc`);
  await writeFile(inputPath, ifcText(id, [{ name: "Ground floor", elevation: 0, elements }]));
  const model = await convertModel(
    { kind: "drawing", inputPath, outputDir: folder, rvtToIfcCommand: null },
    "ifc",
  );
  if (model.outcome !== "model") throw new Error(`${id} didn't convert.`);
  await writeFile(join(folder, `${id}.js`), modelScript(await readFile(model.glbPath, "base64")));
  return { id, scriptFile: `${id}.js`, origin: model.origin };
}

/** Plays the app's part: opens the page from file:// with no network, and talks to it. */
export async function openModelPage(browser: Browser, folder: string) {
  const viewport = { width: MIDDLE.x * 2, height: MIDDLE.y * 2 };
  const page = await browser.newPage({ viewport, hasTouch: true, offline: true });
  onTestFinished(() => page.close());
  const touchscreen = await page.context().newCDPSession(page);
  const unread: PageEvent[] = [];
  await page.exposeFunction("tellApp", (json: string) =>
    unread.push(pageEventSchema.parse(JSON.parse(json))),
  );
  await page.addInitScript("window.ReactNativeWebView = { postMessage: (json) => tellApp(json) }");

  async function next(type: PageEvent["type"]) {
    const event = await vi.waitUntil(
      () => unread.find((candidate) => candidate.type === type),
      30_000,
    );
    unread.splice(unread.indexOf(event), 1);
    return event;
  }

  function send(command: PageCommand) {
    const event = JSON.stringify({ data: JSON.stringify(command) });
    return page.evaluate(`window.dispatchEvent(new MessageEvent("message", ${event}))`);
  }

  await writeFile(join(folder, "page.html"), modelPageHtml);
  await page.goto(pathToFileURL(join(folder, "page.html")).href);
  await next("ready");

  return {
    unread,
    next,
    send,
    async show(...disciplines: PageDiscipline[]) {
      await send({ type: "show", disciplines });
      await next("loaded");
    },
    async select(globalId: string | null) {
      await send({ type: "select", globalId });
      return (await next("selected")).element;
    },
    async tap({ x, y } = MIDDLE) {
      await page.touchscreen.tap(x, y);
      return (await next("selected")).element;
    },
    /** Slides fingers sideways at half height. */
    async slide(...fingers: { from: number; to: number }[]) {
      const touch = (type: "touchStart" | "touchMove" | "touchEnd", places: number[]) =>
        touchscreen.send("Input.dispatchTouchEvent", {
          type,
          touchPoints: places.map((x, id) => ({ id, x, y: MIDDLE.y })),
        });
      await touch(
        "touchStart",
        fingers.map(({ from }) => from),
      );
      await touch(
        "touchMove",
        fingers.map(({ to }) => to),
      );
      await touch("touchEnd", []);
    },
    async strongestColourInMiddle() {
      const picture = await page.screenshot({ clip: { ...MIDDLE, width: 1, height: 1 } });
      const pixel = [...(await sharp(picture).removeAlpha().raw().toBuffer())];
      return ["red", "green", "blue"][pixel.indexOf(Math.max(...pixel))];
    },
  };
}
