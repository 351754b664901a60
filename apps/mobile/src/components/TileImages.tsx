import type { Tile } from "@plumbmark/shared";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useDevice } from "../providers/DeviceContext";

/** Tiles from a sheet's folder, each at its place divided by `shrink`. */
export function TileImages({
  folder,
  tiles,
  shrink = 1,
}: {
  folder: string;
  tiles: Tile[];
  shrink?: number;
}): ReactNode {
  const { files } = useDevice();
  return tiles.map(({ path, x, y, width, height }) => (
    <Image
      key={path}
      testID="tile"
      source={files.uriOf(`${folder}/${path}`)}
      contentFit="fill"
      cachePolicy="memory"
      style={{
        position: "absolute",
        left: x / shrink,
        top: y / shrink,
        width: width / shrink,
        height: height / shrink,
      }}
    />
  ));
}
