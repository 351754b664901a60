import { clearTimeout, setImmediate, setTimeout } from "node:timers";
import type { Clock } from "../../../apps/mobile/src/device";

/** Uses Node's own timers, which Jest's fake ones leave alone. */
export const systemClock: Clock = {
  now: () => new Date(),
  after(milliseconds, callback) {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};

export interface ManualClock extends Clock {
  /** Fires the timers that fall due, in order, and lets the promises of each one settle. */
  advance(milliseconds: number): Promise<void>;
  /** Changes the date, as a person does in Settings. Timers keep what is left of their wait. */
  set(instant: string | Date): void;
  /** How long each timer has left to wait, soonest first. */
  waits(): number[];
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Stands still until a test moves it. */
export function manualClock(start: string | Date = new Date()): ManualClock {
  const timers = new Set<Timer>();
  let startedAt = new Date(start).getTime();
  let elapsed = 0;

  const soonestFirst = () => [...timers].sort((a, b) => a.dueAt - b.dueAt);
  const firstDueBy = (end: number) => soonestFirst().find((timer) => timer.dueAt <= end);

  return {
    now: () => new Date(startedAt + elapsed),
    after(milliseconds, callback) {
      const timer = { dueAt: elapsed + Math.max(0, milliseconds), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(milliseconds) {
      const end = elapsed + milliseconds;
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        timers.delete(timer);
        elapsed = timer.dueAt;
        timer.callback();
        await new Promise((resolve) => setImmediate(resolve));
      }
      elapsed = end;
    },
    set(instant) {
      startedAt = new Date(instant).getTime() - elapsed;
    },
    waits: () => soonestFirst().map((timer) => timer.dueAt - elapsed),
  };
}
