import type { Size } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import type { Camera } from "./camera";

interface ZoomLayerProps {
  camera: SharedValue<Camera>;
  content: Size;
  /** How many of the content's pixels one point of this layer stands for. */
  shrink: number;
  children: ReactNode;
}

/** Moves and scales its children with the camera. */
export function ZoomLayer({ camera, content, shrink, children }: ZoomLayerProps): ReactNode {
  const follow = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale * shrink }] };
  });
  const size = { width: content.width / shrink, height: content.height / shrink };
  return <Animated.View style={[styles.layer, size, follow]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});
