import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, radius, space } from "../theme";

export function Card({
  children,
  isFloating,
}: {
  children: ReactNode;
  isFloating?: boolean;
}): ReactNode {
  return <View style={[styles.card, isFloating && layout.floating]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: space.m,
    padding: space.m,
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
});
