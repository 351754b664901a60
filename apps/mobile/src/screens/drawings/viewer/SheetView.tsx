import { deepestLevel, tilesCovering, type Point, type Rectangle } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { TileImages } from "../../../components/TileImages";
import { panZoomGesture } from "../../../components/zoom/panZoomGesture";
import { ZoomLayer } from "../../../components/zoom/ZoomLayer";
import { layout } from "../../../theme";
import { levelFor } from "./tileLevel";
import { useHoldToPlace } from "./useHoldToPlace";
import type { Stage } from "./useStage";

interface SheetViewProps {
  stage: Stage;
  /** Where the sheet's tiles are. */
  folder: string;
  onLongPress?: (pin: Point) => void;
  /** Markers. */
  children?: ReactNode;
}

export function SheetView({ stage, folder, onLongPress, children }: SheetViewProps): ReactNode {
  const { sheet, viewport, camera, outlook } = stage;
  const hold = useHoldToPlace(stage, onLongPress);
  const level = levelFor(sheet, outlook);

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(panZoomGesture(camera, sheet, viewport), hold.gesture)}
    >
      <View collapsable={false} style={layout.fill}>
        {/* The overview lies under the sharp tiles, so that no gap shows while they load. */}
        <TileLevel stage={stage} folder={folder} level={0} region={{ x: 0, y: 0, ...sheet }} />
        {level > 0 && (
          <TileLevel key={level} stage={stage} folder={folder} level={level} region={outlook} />
        )}
        {children}
        {hold.marker}
      </View>
    </GestureDetector>
  );
}

interface TileLevelProps {
  stage: Stage;
  folder: string;
  level: number;
  region: Rectangle;
}

function TileLevel({ stage: { sheet, camera }, folder, level, region }: TileLevelProps): ReactNode {
  const shrink = 2 ** (deepestLevel(sheet) - level);
  return (
    <ZoomLayer camera={camera} content={sheet} shrink={shrink}>
      <TileImages folder={folder} tiles={tilesCovering(sheet, level, region)} shrink={shrink} />
    </ZoomLayer>
  );
}
