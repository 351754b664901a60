import {
  layOutMarkup,
  MARKUP_EDGE,
  MARKUP_INK,
  type MarkupShape,
  type Size,
} from "@plumbmark/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";

/** Red lines, to lay over a photo that is shown at this size. */
export function Markup({ shapes, size }: { shapes: MarkupShape[]; size: Size }): ReactNode {
  if (shapes.length === 0) return null;
  const { paths, labels, inkWidth, edgeWidth, fontSize } = layOutMarkup(shapes, size);
  const lines = paths.map((path, index) => <Path key={index} d={path} />);
  const words = labels.map(({ x, y, text }, index) => (
    <Text
      key={index}
      x={x}
      y={y}
      fontFamily="sans-serif"
      fontSize={fontSize}
      fontWeight="bold"
      textAnchor="middle"
    >
      {text}
    </Text>
  ));

  return (
    <Svg
      testID="markup"
      {...size}
      style={styles.markup}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <G fill="none" stroke={MARKUP_EDGE} strokeWidth={edgeWidth}>
        {lines}
      </G>
      <G fill="none" stroke={MARKUP_INK} strokeWidth={inkWidth}>
        {lines}
      </G>
      <G stroke={MARKUP_EDGE} strokeWidth={inkWidth}>
        {words}
      </G>
      <G fill={MARKUP_INK}>{words}</G>
    </Svg>
  );
}

const styles = StyleSheet.create({ markup: { position: "absolute", pointerEvents: "none" } });
