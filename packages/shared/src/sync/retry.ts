const FIRST_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const LATER_RETRY_DELAY_MS = 600_000;

/** How long sync and mail wait after so many failures in a row. */
export function retryDelayMs(failures: number): number {
  return FIRST_RETRY_DELAYS_MS[failures - 1] ?? LATER_RETRY_DELAY_MS;
}
