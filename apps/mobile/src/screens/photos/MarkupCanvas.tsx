import type { MarkupPoint, MarkupShape, Point, Size } from "@plumbmark/shared";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { fitPhoto, MarkedPhoto } from "../../components/photos/MarkedPhoto";
import type { AnyPhoto } from "../../hooks/usePhotos";
import { layout } from "../../theme";
import { shapeOfStroke, toMarkupPoint } from "./strokes";

interface MarkupCanvasProps {
  photo: AnyPhoto;
  viewport: Size;
  shapes: MarkupShape[];
  tool: MarkupShape["tool"];
  onDraw: (shape: MarkupShape) => void;
  onPlaceText: (at: MarkupPoint) => void;
}

export function MarkupCanvas({
  photo,
  viewport,
  shapes,
  tool,
  onDraw,
  onPlaceText,
}: MarkupCanvasProps): ReactNode {
  const { t } = useTranslation();
  const [stroke, setStroke] = useState<MarkupPoint[]>([]);
  const corner = useRef<Point>({ x: 0, y: 0 });
  const size = fitPhoto(photo, viewport, "contain");
  const unfinished = shapeOfStroke(tool, stroke);

  // Android measures a moving touch's location from whichever view is under it by then.
  function begin(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    extend(event);
  }

  function pointOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): MarkupPoint {
    return toMarkupPoint({ x: pageX - corner.current.x, y: pageY - corner.current.y }, size);
  }

  function extend(event: GestureResponderEvent): void {
    const point = pointOf(event);
    setStroke((points) => [...points, point]);
  }

  function finish(event: GestureResponderEvent): void {
    if (tool === "text") onPlaceText(pointOf(event));
    if (unfinished) onDraw(unfinished);
    setStroke([]);
  }

  return (
    <View style={[layout.fill, layout.centred]}>
      <View>
        <MarkedPhoto
          photo={photo}
          size={size}
          quality="full"
          shapes={unfinished ? [...shapes, unfinished] : shapes}
        />
        {/* An empty view on top, because a touch's place is measured from the view that it hits. */}
        <View
          aria-label={t("photos.canvas")}
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={begin}
          onResponderMove={extend}
          onResponderRelease={finish}
          onResponderTerminate={() => setStroke([])}
        />
      </View>
    </View>
  );
}
