import { expect, test, vi } from "vitest";
import { oneAtATime } from "./oneAtATime";

test("any number of calls during a run ask for one more run", async () => {
  const work = vi.fn(async () => undefined);
  const run = oneAtATime(work);
  let later: Promise<unknown> | undefined;
  work.mockImplementationOnce(async () => {
    later = Promise.all([run(), run(), run()]);
  });

  await run();
  await later;

  expect(work).toHaveBeenCalledTimes(2);
});

test("a run that fails doesn't keep the next from starting", async () => {
  const run = oneAtATime(vi.fn(async () => undefined).mockRejectedValueOnce(new Error("Broken")));
  await Promise.allSettled([run()]);

  await expect(run()).resolves.toBeUndefined();
});
