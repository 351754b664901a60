import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/Text";
import { colours, layout, radius, space } from "../../../theme";

/** A line that floats over the model, and lets touches through. */
export function Hint({ text }: { text: string }): ReactNode {
  return (
    <View style={[layout.floating, styles.hint]}>
      <Text variant="meta" isCentred>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: "center",
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.sheet,
    backgroundColor: colours.surface,
    pointerEvents: "none",
  },
});
