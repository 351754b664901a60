import { AREA_KINDS, t, type AreaKind } from "@plumbmark/shared";
import type { Choice } from "../../../components/ChoiceSheet";

export function kindChoices(): Choice<AreaKind>[] {
  return AREA_KINDS.map((kind) => ({ value: kind, label: t(`words.areaKind.${kind}`) }));
}
