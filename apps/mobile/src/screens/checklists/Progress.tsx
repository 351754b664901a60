import { unansweredItems, type Checklist } from "@plumbmark/shared";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "../../components/Pill";
import { ProgressBar } from "../../components/ProgressBar";
import { Text } from "../../components/Text";
import { describeProgress } from "../../services/checklists/answers";
import { colours, layout, sizes, tones } from "../../theme";
import { Band } from "./Band";
import type { SavingState } from "./useAnswering";

interface ProgressProps {
  checklist: Checklist;
  /** Null for someone who only reads it. */
  saving: SavingState | null;
}

export function Progress({ checklist, saving }: ProgressProps): ReactNode {
  const { t } = useTranslation();
  const { items, status } = checklist;
  return (
    <Band>
      <View>
        <View style={layout.line}>
          <Text variant="label" style={layout.fill}>
            {describeProgress(checklist)}
          </Text>
          {saving === "saved" && <Check size={sizes.smallIcon} color={colours.secondaryText} />}
          {saving ? (
            <Text variant="meta" colour={saving === "failed" ? colours.danger : undefined}>
              {t(`checklists.saving.${saving}`)}
            </Text>
          ) : (
            <Pill
              text={t(`checklists.status.${status}`)}
              tone={status === "done" ? tones.success : tones.info}
            />
          )}
        </View>
        <ProgressBar fraction={1 - unansweredItems(checklist).length / items.length} />
      </View>
    </Band>
  );
}
