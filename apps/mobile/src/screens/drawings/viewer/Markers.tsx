import { formatTaskNumber, PIN, STATUS_COLOURS, type Point } from "@plumbmark/shared";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Pin } from "../../../components/Pin";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import type { TaskPin } from "../../../db/tasks";
import { colours, layout, radius, sizes, space } from "../../../theme";
import { clusterPins, type Cluster } from "./clusters";
import type { Stage } from "./useStage";

const HALF_TARGET = sizes.target / 2;

interface MarkerProps {
  stage: Stage;
  pin: Point;
  /** Which of its points stands on the place. */
  anchor: "middle" | "tip";
  children: ReactNode;
}

/** A square of one target's size that follows a place on the sheet, and keeps its size at any zoom. */
export function Marker({
  stage: { camera, sheet },
  pin,
  anchor,
  children,
}: MarkerProps): ReactNode {
  const left = pin.x * sheet.width;
  const top = pin.y * sheet.height;
  const lift = anchor === "tip" ? HALF_TARGET + PIN.height / 2 : HALF_TARGET;
  const follow = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return {
      transform: [
        { translateX: x + left * scale - HALF_TARGET },
        { translateY: y + top * scale - lift },
      ],
    };
  });
  return <Animated.View style={[styles.target, styles.marker, follow]}>{children}</Animated.View>;
}

interface TaskMarkersProps {
  stage: Stage;
  pins: TaskPin[];
  selectedId: string | null;
  onPress: (cluster: Cluster) => void;
}

export function TaskMarkers({ stage, pins, selectedId, onPress }: TaskMarkersProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, outlook } = stage;
  const clusters = useMemo(() => clusterPins(pins, sheet, outlook), [pins, sheet, outlook]);

  return clusters.map((cluster) => {
    const [first] = cluster.pins;
    const count = cluster.pins.length;
    const isSelected = cluster.pins.some(({ id }) => id === selectedId);
    const label =
      count > 1
        ? t("viewer.cluster", { count })
        : t("viewer.pin", {
            number: formatTaskNumber(first.number),
            status: t(`words.status.${first.status}`),
          });
    return (
      <Marker key={first.id} stage={stage} pin={first} anchor={count > 1 ? "middle" : "tip"}>
        <Tappable
          aria-label={label}
          aria-selected={isSelected}
          onPress={() => onPress(cluster)}
          style={[styles.target, isSelected && styles.selected]}
        >
          {count > 1 ? <Count count={count} /> : <Pin status={first.status} />}
        </Tappable>
      </Marker>
    );
  });
}

function Count({ count }: { count: number }): ReactNode {
  return (
    <View style={[layout.centred, styles.count]}>
      <Text variant="pill" colour={colours.onPrimary} allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

/** A blue dot in a circle as wide as the fix is uncertain. `accuracy` is in sheet pixels. */
export function OwnPosition({
  stage,
  pin,
  accuracy,
}: {
  stage: Stage;
  pin: Point;
  accuracy: number;
}): ReactNode {
  const { camera } = stage;
  const grow = useAnimatedStyle(() => ({
    transform: [{ scale: (accuracy * camera.get().scale) / HALF_TARGET }],
  }));
  return (
    <Marker stage={stage} pin={pin} anchor="middle">
      <Animated.View style={[styles.target, styles.accuracy, grow]} />
      <View style={styles.dot} />
    </Marker>
  );
}

const ringed = { borderRadius: radius.round, borderWidth: 2, borderColor: colours.surface };

const styles = StyleSheet.create({
  target: {
    ...layout.centred,
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
  },
  marker: { position: "absolute", top: 0, left: 0, pointerEvents: "box-none" },
  selected: {
    backgroundColor: colours.selectedBorder,
    outlineWidth: 2,
    outlineStyle: "solid",
    outlineColor: colours.primary,
  },
  count: {
    ...ringed,
    minWidth: PIN.width,
    height: PIN.width,
    paddingHorizontal: space.xs,
    backgroundColor: colours.primary,
  },
  accuracy: { position: "absolute", backgroundColor: colours.accuracyFill, pointerEvents: "none" },
  dot: {
    ...ringed,
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    backgroundColor: STATUS_COLOURS.open.pin,
  },
});
