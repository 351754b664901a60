import type { Audio, Camera, Images, Location } from "./capture";
import type { Fetch, Network, Transfers } from "./network";
import type { Documents, Files, Secrets, Sqlite } from "./storage";
import type { AppState, Clock, CrashReporter, Display } from "./system";
import type { Views } from "./views";

/** What the session, the database and sync need. It holds nothing of React. */
export interface CoreDevice {
  /** The server's address, with no slash at the end. */
  apiUrl: string;
  clock: Clock;
  newId: () => string;
  appState: AppState;
  fetch: Fetch;
  network: Network;
  transfers: Transfers;
  openSqlite: (name: string) => Promise<Sqlite>;
  files: Files;
  secrets: Secrets;
  crashReporter: CrashReporter;
}

/** All that the app asks of the phone. An entry point builds one and hands it to <Root>. */
export interface Device extends CoreDevice {
  appVersion: string;
  /** The phone's own zone, such as "Europe/London". */
  timeZone: () => string;
  display: Display;
  /** Opens this app's page in the phone's Settings. */
  openSettings: () => Promise<void>;
  camera: Camera;
  images: Images;
  location: Location;
  audio: Audio;
  documents: Documents;
  views: Views;
}
