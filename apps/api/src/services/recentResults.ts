/** Gives the result of recent work with the same key, finished or not, or else does the work. */
export type RecentResults<Result> = (key: string, work: () => Promise<Result>) => Promise<Result>;

const KEPT_RESULTS = 20;

export function createRecentResults<Result>(): RecentResults<Result> {
  const results = new Map<string, Promise<Result>>();

  return (key, work) => {
    const result = results.get(key) ?? work();
    results.set(key, result);
    for (const oldKey of [...results.keys()].slice(0, -KEPT_RESULTS)) results.delete(oldKey);
    return result;
  };
}
