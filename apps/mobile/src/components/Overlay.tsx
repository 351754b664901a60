import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space } from "../theme";

/** What floats over the foot of a drawing, a map or a model: round buttons at the side, then cards. */
export function Overlay({
  buttons,
  children,
}: {
  buttons?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.stack, styles.overlay]}>
      <View style={[styles.stack, styles.buttons]}>{buttons}</View>
      <View style={[styles.stack, layout.column]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.m, pointerEvents: "box-none" },
  overlay: { position: "absolute", left: space.m, right: space.m, bottom: space.m },
  buttons: { alignSelf: "flex-end", alignItems: "center" },
});
