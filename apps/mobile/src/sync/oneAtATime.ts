/**
 * Makes `work` never overlap itself. A call during a run asks for one more run after it, and
 * each call's promise ends with a run that began after the call.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let isQueued = false;

  function run(): Promise<void> {
    isQueued = false;
    return work();
  }

  return () => {
    if (!isQueued) latest = latest.then(run, run);
    isQueued = true;
    return latest;
  };
}
