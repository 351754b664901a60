import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, space } from "../../theme";

/** A white strip across the screen, whose content keeps to a column on a tablet. */
export function Band({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.band}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1, borderColor: colours.divider, backgroundColor: colours.surface },
  content: { gap: space.s, paddingHorizontal: space.gutter, paddingVertical: space.m },
});
