import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, radius, sizes, space } from "../theme";

interface Segment {
  colour: string;
  /** Of the whole bar, from 0 to 1. */
  fraction: number;
}

export function SegmentedBar({ segments }: { segments: Segment[] }): ReactNode {
  return (
    <View style={styles.track}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ colour, fraction }) => (
          <View
            key={colour}
            style={{ width: `${fraction * 100}%`, flexShrink: 1, backgroundColor: colour }}
          />
        ))}
    </View>
  );
}

export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View
      role="progressbar"
      accessible
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <SegmentedBar segments={[{ colour: colours.primary, fraction }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    gap: 2,
    height: sizes.bar,
    marginVertical: space.xs,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colours.divider,
  },
});
