import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { colours, layout, radius, sizes, space } from "../../theme";

const VIEWS = ["sheet", "map"] as const;

/** The header's Drawing / Map toggle. */
export function ViewSwitch({
  showing,
  onSwitch,
}: {
  showing: (typeof VIEWS)[number];
  onSwitch: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.switch}>
      {VIEWS.map((view) => (
        <Tappable
          key={view}
          aria-selected={view === showing}
          disabled={view === showing}
          onPress={onSwitch}
          style={[layout.centred, styles.half, view === showing && styles.showing]}
        >
          <Text
            variant="label"
            colour={view === showing ? colours.primary : colours.onPrimary}
            maxFontSizeMultiplier={1.2}
          >
            {t(`viewer.${view}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  switch: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colours.onPrimaryFill,
  },
  half: { minHeight: sizes.target, paddingHorizontal: space.m },
  showing: { backgroundColor: colours.surface },
});
