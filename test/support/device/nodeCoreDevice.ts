import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Clock, CoreDevice, Secrets, Stop } from "../../../apps/mobile/src/device";
import { systemClock } from "./clocks";
import { type Disk, nodeDisk } from "./disk";
import { nodeRadio } from "./radio";
import { nodeDatabases } from "./sqlite";

export interface NodeDeviceOptions {
  apiUrl: string;
  /** The folder of a closed device, to start the same phone again. By default a new phone. */
  folder?: string;
  clock?: Clock;
}

export interface CoreControls {
  folder: string;
  crashes: { errors: unknown[]; userId: string | null; projectId: string | null };
  /** Cuts requests under way too. `silently` leaves out the event, as Wi-Fi with no uplink does. */
  setAirplaneMode(isOn: boolean, options?: { silently?: boolean }): void;
  setForeground(isForeground: boolean): void;
  /** Makes every new file fail. */
  setDiskFull(isFull: boolean): void;
  /** Makes every SQL statement that writes fail. */
  setDatabaseFull(isFull: boolean): void;
  cacheFile: Disk["cache"];
  /** Kills the app: timers stop, requests are cut, and the databases never answer again. */
  close(): void;
  /** Closes the device and deletes its folder. */
  discard(): void;
}

export type NodeCoreDevice = CoreDevice & { controls: CoreControls };

function keychainIn(folder: string): Secrets {
  mkdirSync(folder, { recursive: true });

  function fileOf(key: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`The keychain refuses the key "${key}".`);
    return join(folder, key);
  }

  return {
    get: async (key) => (existsSync(fileOf(key)) ? readFileSync(fileOf(key), "utf8") : null),
    set: async (key, value) => writeFileSync(fileOf(key), value),
    remove: async (key) => rmSync(fileOf(key), { force: true }),
  };
}

function stoppable(clock: Clock): Clock & { stop: Stop } {
  const timers = new Set<Stop>();
  let isStopped = false;
  return {
    now: () => clock.now(),
    after(milliseconds, callback) {
      const stopTimer = clock.after(milliseconds, callback);
      timers.add(stopTimer);
      if (isStopped) stopTimer();
      return stopTimer;
    },
    stop() {
      isStopped = true;
      for (const stopTimer of timers) stopTimer();
    },
  };
}

export function nodeCoreDevice(options: NodeDeviceOptions): NodeCoreDevice {
  const folder = options.folder ?? mkdtempSync(join(tmpdir(), "plumbmark-phone-"));
  const clock = stoppable(options.clock ?? systemClock);
  const disk = nodeDisk(folder);
  const databases = nodeDatabases(join(folder, "databases"));
  const { setAirplaneMode, ...radio } = nodeRadio(disk.files);
  const crashes: CoreControls["crashes"] = { errors: [], userId: null, projectId: null };
  const foregroundListeners = new Set<() => void>();
  let isInForeground = true;

  function close() {
    clock.stop();
    databases.close();
    setAirplaneMode(true, { silently: true });
  }

  return {
    ...radio,
    apiUrl: options.apiUrl,
    clock,
    newId: () => randomUUID(),
    appState: {
      isForeground: () => isInForeground,
      onForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    openSqlite: databases.open,
    files: disk.files,
    secrets: keychainIn(join(folder, "keychain")),
    crashReporter: {
      tagUser: (userId) => Object.assign(crashes, { userId }),
      tagProject: (projectId) => Object.assign(crashes, { projectId }),
      report: (error) => crashes.errors.push(error),
    },
    controls: {
      folder,
      crashes,
      setAirplaneMode,
      setForeground(isForeground) {
        isInForeground = isForeground;
        if (isForeground) for (const listener of [...foregroundListeners]) listener();
      },
      setDiskFull: disk.setFull,
      setDatabaseFull: databases.setFull,
      cacheFile: disk.cache,
      close,
      discard() {
        close();
        rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
      },
    },
  };
}
