import { tilePath, type Drawing, type Fields } from "@plumbmark/shared";
import { zipSync } from "fflate";
import { createFakeBackend, type FakeBackend } from "../../fake-backend";
import { aDrawing } from "../builders";
import { aJpeg } from "../server/files";
import { create } from "../server/items";
import type { Person, Site } from "../site";
import { openApp, phoneOf, type DeviceOptions } from "./openApp";
import type { RealServer } from "./realServer";

export type RealSite = Awaited<ReturnType<RealServer["aSite"]>>;

/** Uploads a plan for Floor 2, waits for its tiles, and gives its id. */
export async function uploadFloorPlan(
  server: RealServer,
  site: RealSite,
  fields: Partial<Fields["drawing"]> = {},
) {
  const drawing = create("drawing", { areaId: site.floorId, name: "Floor 2", ...fields });
  await site.admin.save(drawing);
  await site.admin.upload("drawing", drawing.entityId, await aJpeg({ width: 1200, height: 800 }));
  await server.idle();
  return drawing.entityId;
}

/** A converted plan of 4000 × 3000 pixels for the site's floor. */
export function putFloorPlan(backend: FakeBackend, site: Site, values: Partial<Drawing> = {}) {
  const drawing = backend.put("drawing", aDrawing({ areaId: site.floor.id, name: "Floor plan" }));
  const tilesUrl = backend.putFile(
    "drawing",
    drawing.id,
    zipSync({ [tilePath(0, 0, 0)]: new Uint8Array(1) }),
  );
  return backend.put("drawing", {
    ...drawing,
    state: "ready",
    width: 4000,
    height: 3000,
    tilesUrl,
    ...values,
  });
}

/** A site on the fake backend, and a way to open its screens as one of its people. */
export function aFakeSite() {
  const backend = createFakeBackend();
  const site = backend.addSite();
  const home = `/projects/${site.project.id}`;

  async function openAs(person: Person, path = "", options?: DeviceOptions) {
    const phone = await phoneOf(backend, site[person], options);
    openApp(phone, home + path);
    return phone;
  }

  return { backend, site, home, openAs };
}
