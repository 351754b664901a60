import { t, type LatLng } from "@plumbmark/shared";
import { formatDistanceStrict } from "date-fns";
import type { UnsentWork } from "../db/outbox";

type Part = string | false | null | undefined;

/** "Flat 2.03 · North Tiling", without the parts that are missing. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "A, B and C" */
export function listed(parts: Part[]): string {
  const words = parts.filter(Boolean).map(String);
  const last = words.pop() ?? "";
  return words.length === 0 ? last : t("general.and", { first: words.join(", "), last });
}

export function timeAgo(instant: string, now: Date): string {
  const isRecent = now.getTime() - Date.parse(instant) < 60_000;
  return isRecent ? t("general.justNow") : formatDistanceStrict(instant, now, { addSuffix: true });
}

/** "3 changes and 6 photos". Empty when nothing waits. */
export function describeWaiting({
  changes,
  photos,
  otherFiles,
}: Pick<UnsentWork, "changes" | "photos" | "otherFiles">): string {
  return listed([
    changes > 0 && t("sync.changes", { count: changes }),
    photos > 0 && t("sync.photos", { count: photos }),
    otherFiles > 0 && t("sync.files", { count: otherFiles }),
  ]);
}

/** To about a tenth of a metre. */
export function formatPosition({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
