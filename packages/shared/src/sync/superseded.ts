import { fieldLabel } from "../api";
import type { Diff } from "../entities";
import { t } from "../texts";

/** What to tell a person whose change gave way to someone else's. Nothing if all of it stands. */
export function supersededMessage(diff: Diff): string | undefined {
  const lostPaths = Object.keys(diff).filter((path) => diff[path]?.conflict === "lost");
  if (lostPaths.length === 0) return undefined;

  if (diff.status) {
    const status = String(diff.status.from);
    return t("rules.superseded.move", {
      status: t(`words.status.${status}`, { defaultValue: status }),
    });
  }
  const labels = lostPaths.map((path) => fieldLabel(path.replace(/\..*/s, "")));
  return t("rules.superseded.edit", { fields: [...new Set(labels)].join(", ") });
}
