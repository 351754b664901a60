import mobilePackage from "@plumbmark/mobile/package.json";
import type { AppState, Device, Secrets } from "@plumbmark/mobile/src/device";
import { clock } from "@plumbmark/mobile/src/device/native/clock";
import type { Controls } from "../switches";
import { CameraView } from "../views/CameraView";
import { DatePicker } from "../views/DatePicker";
import { LeafletMap } from "../views/LeafletMap";
import { WebView } from "../views/WebView";
import { browserAudio } from "./audio";
import { browserDisk } from "./disk";
import { browserDocuments } from "./documents";
import { browserLocation } from "./location";
import { browserCamera, browserImages } from "./photos";
import { browserRadio } from "./radio";
import { browserSqlite } from "./sqlite";

const doNothing = (): void => undefined;

const appState: AppState = {
  isForeground: () => !document.hidden,
  onForeground(listener) {
    const onChange = (): void => {
      if (!document.hidden) listener();
    };
    document.addEventListener("visibilitychange", onChange);
    return () => document.removeEventListener("visibilitychange", onChange);
  },
};

function browserSecrets(phone: string): Secrets {
  const nameOf = (key: string): string => `secret-${phone}:${key}`;
  return {
    get: async (key) => localStorage.getItem(nameOf(key)),
    set: async (key, value) => localStorage.setItem(nameOf(key), value),
    remove: async (key) => localStorage.removeItem(nameOf(key)),
  };
}

export async function browserDevice(phone: string, controls: Controls): Promise<Device> {
  const disk = await browserDisk(phone);

  return {
    ...browserRadio(controls, disk),
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:3000",
    clock,
    newId: () => crypto.randomUUID(),
    appState,
    openSqlite: browserSqlite(phone),
    files: disk.files,
    secrets: browserSecrets(phone),
    crashReporter: { tagUser: doNothing, tagProject: doNothing, report: console.error },
    appVersion: mobilePackage.version,
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    display: { hideSplash: doNothing, keepAwake: () => doNothing },
    openSettings: async () => alert("A phone opens its Settings here. Use the dev bar's switches."),
    camera: browserCamera(controls, disk),
    images: browserImages(disk),
    location: browserLocation(controls),
    audio: browserAudio(controls, disk),
    documents: browserDocuments(disk),
    views: {
      Map: (props) => <LeafletMap {...props} controls={controls} />,
      WebView: (props) => <WebView {...props} files={disk.files} />,
      CameraView: (props) => <CameraView {...props} disk={disk} />,
      DatePicker,
    },
  };
}
