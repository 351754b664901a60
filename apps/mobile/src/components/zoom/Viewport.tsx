import type { Size } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";

interface ViewportProps {
  colour: string;
  children: (size: Size) => ReactNode;
}

/** Fills its parent, clips, and tells its children how large it is. */
export function Viewport({ colour, children }: ViewportProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that lies under another may be laid out as nothing.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="viewport"
      onLayout={measure}
      style={[styles.viewport, { backgroundColor: colour }]}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
