import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colours, radius, sizes, space, tones, type Tone } from "../theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const IDLE: Tone = { text: colours.text, fill: colours.detailPage };

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  /** Its colours when chosen. */
  tone?: Tone;
}

export function Chip({ label, isChosen, onPress, tone = tones.info }: ChipProps): ReactNode {
  const { text, fill } = isChosen ? tone : IDLE;
  return (
    <Tappable
      aria-selected={isChosen}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: fill, borderColor: isChosen ? text : fill }]}
    >
      <Text variant="label" colour={text} numberOfLines={2}>
        {label}
      </Text>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** The list with a value taken out if it is in it, and added if not. */
export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    justifyContent: "center",
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.s, paddingHorizontal: space.gutter },
});
