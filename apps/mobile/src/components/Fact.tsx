import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, space } from "../theme";
import { Text } from "./Text";

interface FactProps {
  label: string;
  /** Without one, the line is left out. */
  value: string | null | undefined;
  colour?: string;
}

export function Fact({ label, value, colour }: FactProps): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <Text colour={colours.secondaryText} style={styles.label}>
        {label}
      </Text>
      <Text colour={colour} selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: space.m, marginVertical: -2 },
  label: { flex: 1 },
  value: { flex: 2.5 },
});
