import { isOnSheet, PIN, type Point } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, type LongPressGesture } from "react-native-gesture-handler";
import { Pin } from "../../../components/Pin";
import { toContent } from "../../../components/zoom/camera";
import { colours, layout, radius } from "../../../theme";
import type { Stage } from "./useStage";

const HOLD_MS = 400;
const MOST_DRIFT = 10;
/** Wide enough to show around a thumb. */
const HALO = 120;

/**
 * A long-press shows a pin under the finger, and places it when the finger lifts. A thumb that
 * rests and then pans has moved by then, which cancels the press.
 */
export function useHoldToPlace(
  { camera, sheet }: Stage,
  onPlace?: (pin: Point) => void,
): { gesture: LongPressGesture; marker: ReactNode } {
  const [held, setHeld] = useState<Point | null>(null);

  const gesture = Gesture.LongPress()
    .withTestId("longPress")
    .enabled(onPlace !== undefined)
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(MOST_DRIFT)
    .onStart(({ x, y }) => setHeld({ x, y }))
    .onEnd((lifted, isComplete) => {
      const { x, y } = toContent(camera.get(), held ?? lifted);
      const pin = { x: x / sheet.width, y: y / sheet.height };
      if (isComplete && isOnSheet(pin)) onPlace?.(pin);
    })
    .onFinalize(() => setHeld(null));

  const marker = held && (
    <View
      style={[layout.centred, styles.halo, { left: held.x - HALO / 2, top: held.y - HALO / 2 }]}
    >
      <Pin status="open" />
    </View>
  );
  return { gesture, marker };
}

const styles = StyleSheet.create({
  halo: {
    position: "absolute",
    width: HALO,
    height: HALO,
    paddingBottom: PIN.height,
    borderRadius: radius.round,
    backgroundColor: colours.accuracyFill,
    pointerEvents: "none",
  },
});
