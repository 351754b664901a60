import { timeOrderedId } from "@plumbmark/shared";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { Linking, Platform } from "react-native";
import type { Device } from "../device";
import { appState } from "./appState";
import { audio } from "./audio";
import { camera } from "./camera";
import { CameraView } from "./CameraView";
import { clock } from "./clock";
import { startCrashReporter } from "./crashReporter";
import { DatePicker } from "./DatePicker";
import { holdDisplay } from "./display";
import { documents } from "./documents";
import { fetchWhole } from "./fetch";
import { files } from "./files";
import { images } from "./images";
import { phoneLocation } from "./location";
import { watchNetwork } from "./network";
import { secrets } from "./secrets";
import { readSettings } from "./settings";
import { SiteMap } from "./SiteMap";
import { openSqlite } from "./sqlite";
import { transfers } from "./transfers";
import { WebView } from "./WebView";

export function phoneDevice(): Device {
  const { apiUrl, appVersion, hasMapsKey, sentryDsn } = readSettings();
  const canShowMap = Platform.OS === "ios" || hasMapsKey;

  return {
    crashReporter: startCrashReporter(sentryDsn),
    apiUrl,
    appVersion,
    clock,
    newId: () => timeOrderedId(randomUUID(), new Date()),
    timeZone: () => getCalendars()[0].timeZone ?? "UTC",
    appState,
    display: holdDisplay(),
    openSettings: () => Linking.openSettings(),
    fetch: fetchWhole,
    network: watchNetwork(),
    transfers,
    openSqlite,
    files,
    secrets,
    documents,
    camera,
    images,
    location: phoneLocation(secrets),
    audio,
    views: { Map: canShowMap ? SiteMap : null, WebView, CameraView, DatePicker },
  };
}
