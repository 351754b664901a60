import type { Device } from "../../../apps/mobile/src/device";
import { nodeAudio } from "./audio";
import { nodeDocuments } from "./documents";
import { nodeLocation } from "./location";
import { nodeCoreDevice, type NodeDeviceOptions } from "./nodeCoreDevice";
import { nodeCamera, nodeImages } from "./photos";
import { standInViews } from "./views";

/** A whole phone for screen tests. Every permission starts granted. */
export function nodeDevice(options: NodeDeviceOptions & { timeZone?: string }) {
  const core = nodeCoreDevice(options);
  const { cacheFile } = core.controls;
  const { camera, controls: cameraControls } = nodeCamera(cacheFile);
  const { location, controls: locationControls } = nodeLocation();
  const { audio, controls: audioControls } = nodeAudio(cacheFile);
  const { documents, controls: documentControls } = nodeDocuments(core.files, cacheFile);
  const messagesToPage: string[] = [];
  const awakeHolds = new Set<symbol>();
  let isSplashShown = true;
  let hasOpenedSettings = false;

  const device: Device = {
    ...core,
    appVersion: "1.0.0",
    timeZone: () => options.timeZone ?? "Europe/Oslo",
    display: {
      hideSplash() {
        isSplashShown = false;
      },
      keepAwake() {
        const hold = Symbol();
        awakeHolds.add(hold);
        return () => awakeHolds.delete(hold);
      },
    },
    async openSettings() {
      hasOpenedSettings = true;
    },
    camera,
    images: nodeImages(cacheFile),
    location,
    audio,
    documents,
    views: standInViews(camera, messagesToPage),
  };

  const controls = {
    ...core.controls,
    ...cameraControls,
    ...locationControls,
    ...audioControls,
    ...documentControls,
    messagesToPage,
    isKeptAwake: () => awakeHolds.size > 0,
    isSplashShown: () => isSplashShown,
    hasOpenedSettings: () => hasOpenedSettings,
  };

  return { ...device, controls };
}
