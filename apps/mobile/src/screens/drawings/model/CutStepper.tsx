import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { colours, layout, radius, space } from "../../../theme";

/** The cut's height is in percent of the model's. */
export const UNCUT = 100;
const STEP = 5;

export function CutStepper({
  cut,
  onChange,
}: {
  cut: number;
  onChange: (cut: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.floating, layout.centred, styles.stepper]}>
      <IconButton
        icon={ChevronUp}
        label={t("modelView.cut.higher")}
        onPress={() => onChange(Math.min(UNCUT, cut + STEP))}
      />
      <Text variant="meta">{t("modelView.cut.label")}</Text>
      <Text variant="label" colour={colours.primary}>
        {cut === UNCUT ? t("modelView.cut.off") : t("modelView.cut.at", { percent: cut })}
      </Text>
      <IconButton
        icon={ChevronDown}
        label={t("modelView.cut.lower")}
        onPress={() => onChange(Math.max(STEP, cut - STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: space.xs, borderRadius: radius.round, backgroundColor: colours.surface },
});
