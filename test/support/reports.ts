import { buildAreaTree, type Photo } from "@plumbmark/shared";
import { findProjectBasics, findToday, viewpointOf } from "../../apps/mobile/src/db/projects";
import { buildReport, type BuildOptions } from "../../apps/mobile/src/services/reports/buildReport";
import type { Outline } from "../../apps/mobile/src/services/reports/outline";
import { outlineChecklist } from "../../apps/mobile/src/services/reports/outlineChecklist";
import { outlineTasks } from "../../apps/mobile/src/services/reports/outlineTasks";
import type { FakeBackend } from "../fake-backend";
import { aPhoto, PROJECT_ID } from "./builders";
import { nodeDocuments } from "./device/documents";
import { nodeImages } from "./device/photos";
import type { Phone } from "./phone";

/** A photo that someone else took and has uploaded. */
export function putPhoto(backend: FakeBackend, values: Partial<Photo>, bytes: Uint8Array) {
  const photo = backend.put("photo", aPhoto(values));
  const address = backend.putFile("photo", photo.id, bytes);
  return backend.put("photo", { ...photo, remoteUrl: address, smallUrl: address });
}

/** What the screens would know of the open project. */
export async function scopeOn(phone: Phone, projectId = PROJECT_ID) {
  const basics = await findProjectBasics(phone.db(), projectId, phone.account().user.id);
  if (!basics) throw new Error("The phone hasn't downloaded the project.");
  const today = await findToday(phone.db(), basics.project, phone.device.clock.now());
  return { ...viewpointOf(basics, today), areaTree: buildAreaTree(basics.areas) };
}

/** Syncs a phone that has no screens, and makes reports on it. */
export async function reporterOn(phone: Phone, projectId = PROJECT_ID) {
  const { device, controls } = phone;
  await phone.sync();
  const scope = await scopeOn(phone, projectId);

  return {
    outlineTasks: (tasks: { id: string }[]) =>
      outlineTasks(
        phone.db(),
        scope,
        tasks.map(({ id }) => id),
      ),
    outlineChecklist: ({ id }: { id: string }) => outlineChecklist(phone.db(), scope, id),

    /** `pages` is the HTML that was sent to the printer, one for each part. */
    async build(outline: Outline, options: Partial<BuildOptions> = {}) {
      const { documents, controls: printer } = nodeDocuments(device.files, controls.cacheFile);
      const report = await buildReport(
        phone.account(),
        { documents, images: nodeImages(controls.cacheFile) },
        outline,
        {
          onProgress: () => undefined,
          signal: new AbortController().signal,
          ...options,
        },
      );
      return { report, pages: printer.prints.map(({ html }) => html) };
    },
  };
}
