import {
  wallClock,
  type LatLng,
  type Photo,
  type Recording,
  type Size,
  type TrackPoint,
} from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { Viewport } from "../../../components/zoom/Viewport";
import { useProject } from "../../../providers/ProjectProvider";
import { positionOf } from "../../../services/maps/places";
import { fitToFrame } from "../../../services/siteWalks/sketch";
import { trackMetres } from "../../../services/siteWalks/track";
import { dotted } from "../../../services/wording";
import { colours, layout, radius } from "../../../theme";

interface TrackCardProps {
  recording: Recording;
  track: TrackPoint[];
  /** The photo that is shown, whose place is marked. */
  photo: Photo | undefined;
}

/** The route is drawn without a map under it, so it needs no signal. */
export function TrackCard({ recording, track, photo }: TrackCardProps): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const timeOf = (instant: string): string => wallClock(new Date(instant), project.timeZone).time;
  const marked = photo ? positionOf(photo) : null;
  const [start] = track;

  return (
    <Card>
      <View style={layout.line}>
        <Text variant="section" style={layout.fill}>
          {t("words.field.track")}
        </Text>
        <Text variant="meta">
          {recording.endT === null
            ? t("siteWalks.unfinished")
            : t("siteWalks.track.times", {
                from: timeOf(recording.startT),
                to: timeOf(recording.endT),
              })}
        </Text>
      </View>
      {start ? (
        <>
          <View
            role="img"
            accessible
            aria-label={t("siteWalks.track.picture")}
            style={styles.sketch}
          >
            <Viewport colour={colours.selected}>
              {(frame) => <Sketch frame={frame} track={track} start={start} marked={marked} />}
            </Viewport>
          </View>
          <Text variant="meta">
            {dotted(
              t("siteWalks.track.length", { metres: Math.round(trackMetres(track)) }),
              marked && t("siteWalks.track.photoMark"),
            )}
          </Text>
        </>
      ) : (
        <Text colour={colours.secondaryText}>{t("siteWalks.track.none")}</Text>
      )}
    </Card>
  );
}

interface SketchProps {
  frame: Size;
  track: LatLng[];
  start: LatLng;
  marked: LatLng | null;
}

function Sketch({ frame, track, start, marked }: SketchProps): ReactNode {
  const place = fitToFrame(marked ? [...track, marked] : track, frame);
  const centreAt = (position: LatLng): { cx: number; cy: number } => {
    const { x, y } = place(position);
    return { cx: x, cy: y };
  };
  const line = { stroke: colours.primary, strokeWidth: 3 };

  return (
    <Svg {...frame}>
      <Polyline
        {...line}
        points={track
          .map(place)
          .map(({ x, y }) => `${x},${y}`)
          .join(" ")}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...line} {...centreAt(start)} r={5} fill={colours.surface} />
      {marked && (
        <Circle
          {...centreAt(marked)}
          r={8}
          fill={colours.danger}
          stroke={colours.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  sketch: { aspectRatio: 2, overflow: "hidden", borderRadius: radius.control },
});
