import { isAccurate, t } from "@plumbmark/shared";
import type { Device, Fix } from "../device";

const PATIENCE_MS = 15_000;

/** The first accurate fix, else the best that came in time, else null. */
export function waitForAccurateFix({
  location,
  clock,
}: Pick<Device, "location" | "clock">): Promise<Fix | null> {
  return new Promise((resolve) => {
    let best: Fix | null = null;
    const cancelTimer = clock.after(PATIENCE_MS, finish);
    const watching = Promise.resolve()
      .then(() => location.watch(onFix))
      // Location is switched off.
      .catch(finish);

    function onFix(fix: Fix): void {
      if ((fix.accuracy ?? Infinity) <= (best?.accuracy ?? Infinity)) best = fix;
      if (isAccurate(fix)) finish();
    }

    function finish(): void {
      cancelTimer();
      void watching.then((stop) => stop?.());
      resolve(best);
    }
  });
}

/** Why a fix that isn't accurate can't be used. */
export function describePoorFix(fix: Fix | null): string {
  return fix?.accuracy
    ? t("viewer.locate.tooRough", { metres: Math.ceil(fix.accuracy) })
    : t("viewer.locate.noFix");
}
