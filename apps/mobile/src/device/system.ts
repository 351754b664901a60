/** Ends a subscription, a timer or a hold. */
export type Stop = () => void;

export interface Clock {
  now(): Date;
  after(milliseconds: number, callback: () => void): Stop;
}

export interface AppState {
  isForeground(): boolean;
  onForeground(listener: () => void): Stop;
}

export interface Display {
  hideSplash(): void;
  /** Keeps the screen on until stopped. Several holds may overlap. */
  keepAwake(): Stop;
}

export interface CrashReporter {
  tagUser(userId: string | null): void;
  tagProject(projectId: string | null): void;
  report(error: unknown): void;
}
