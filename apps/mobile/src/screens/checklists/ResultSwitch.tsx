import { CHECKLIST_RESULTS, STATUS_COLOURS, type ChecklistResult } from "@plumbmark/shared";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import type { Finding } from "../../services/checklists/findings";
import { colours, layout, radius, sizes, space, tones, type Tone } from "../../theme";

const LOOKS: Record<ChecklistResult, { Icon: typeof Check; tone: Tone }> = {
  ok: { Icon: Check, tone: tones.success },
  notOk: { Icon: X, tone: STATUS_COLOURS.rejected },
  na: { Icon: Minus, tone: tones.neutral },
};

interface ResultSwitchProps {
  finding: Finding;
  isDisabled: boolean;
  onAnswer: (result: ChecklistResult) => void;
}

export function ResultSwitch({ finding, isDisabled, onAnswer }: ResultSwitchProps): ReactNode {
  const { t } = useTranslation();

  function segment(result: ChecklistResult): ReactNode {
    const { Icon, tone } = LOOKS[result];
    const isChosen = finding.result === result;
    const label = t(`words.result.${result}`);
    return (
      <Tappable
        key={result}
        aria-label={t("checklists.answerItem", { number: finding.number, result: label })}
        aria-selected={isChosen}
        disabled={isDisabled}
        onPress={() => onAnswer(result)}
        style={[layout.centred, styles.segment, isChosen && { backgroundColor: tone.fill }]}
      >
        {isChosen && <Icon size={sizes.smallIcon} color={tone.text} />}
        <Text
          variant="label"
          colour={isChosen ? tone.text : colours.secondaryText}
          isCentred
          style={layout.shrink}
        >
          {label}
        </Text>
      </Tappable>
    );
  }

  return <View style={styles.segments}>{CHECKLIST_RESULTS.map(segment)}</View>;
}

const styles = StyleSheet.create({
  segments: {
    flex: 1,
    flexDirection: "row",
    gap: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colours.inputBorder,
  },
  segment: {
    flex: 1,
    flexDirection: "row",
    gap: space.xs,
    minHeight: sizes.target,
    backgroundColor: colours.surface,
  },
});
