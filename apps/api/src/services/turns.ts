/** Runs work when its turn comes: in order, and at most `atOnce` together for each key. */
export type Turns = <Result>(
  key: string,
  atOnce: number,
  work: () => Promise<Result>,
) => Promise<Result>;

interface Line {
  running: number;
  waiting: (() => void)[];
}

export function createTurns(): Turns {
  const lines = new Map<string, Line>();

  return async (key, atOnce, work) => {
    const line = lines.get(key) ?? { running: 0, waiting: [] };
    lines.set(key, line);
    if (line.running < atOnce) line.running += 1;
    else await new Promise<void>((resolve) => line.waiting.push(resolve));

    try {
      return await work();
    } finally {
      const handOver = line.waiting.shift();
      if (handOver) handOver();
      else line.running -= 1;
      if (line.running === 0) lines.delete(key);
    }
  };
}
