import type { Site } from "../support/site";
import type { peopleOn } from "../support/siteOn";
import type { Backend } from "../support/wireClient";

export interface Scene extends Awaited<ReturnType<typeof peopleOn>> {
  backend: Backend;
  setTime(instant: string): void;
  /** Another project on the same backend, with other people. */
  addOtherSite(): Promise<Site>;
}

/** Gives a new project on the backend under test. Its clock stands at NOW. */
export type SetScene = () => Promise<Scene>;
