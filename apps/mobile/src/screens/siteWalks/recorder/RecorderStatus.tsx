import { isAccurate, type Recording } from "@plumbmark/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Thumbnail } from "../../../components/photos/MarkedPhoto";
import { Pill } from "../../../components/Pill";
import { Strip } from "../../../components/Strip";
import { Text } from "../../../components/Text";
import { useNow } from "../../../hooks/useNow";
import type { RecordingContents } from "../../../services/siteWalks/contents";
import { formatDuration } from "../../../services/siteWalks/duration";
import { isFresh } from "../../../services/siteWalks/track";
import { dotted } from "../../../services/wording";
import { layout, sizes, tones } from "../../../theme";
import type { Tracking } from "./useTracking";

export function GpsStrip({
  tracking,
  onRetry,
}: {
  tracking: Tracking;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1_000);
  const { isOff, latest } = tracking;
  const warning = { icon: LocateOff, tone: tones.warning };

  if (isOff) return <Strip {...warning} text={t("siteWalks.gps.off")} onPress={onRetry} />;
  if (!latest || !isFresh(latest, now))
    return <Strip {...warning} text={t("siteWalks.gps.searching")} />;
  if (!isAccurate(latest)) return <Strip {...warning} text={t("siteWalks.gps.rough")} />;
  const text = t("siteWalks.gps.accurate", { metres: latest.accuracy });
  return <Strip icon={LocateFixed} tone={tones.info} text={text} />;
}

interface RecordedSoFarProps {
  recording: Recording;
  contents: RecordingContents | undefined;
}

export function RecordedSoFar({ recording, contents }: RecordedSoFarProps): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useNow(1_000).getTime() - Date.parse(recording.startT);
  const { photos = [], voiceNotes = [] } = contents ?? {};
  const lastPhoto = photos.at(-1);

  return (
    <View style={[layout.line, { minHeight: sizes.tile }]}>
      {lastPhoto && <Thumbnail photo={lastPhoto} width={sizes.tile} />}
      <Text variant="label" style={layout.fill}>
        {dotted(
          t("siteWalks.photos", { count: photos.length }),
          t("siteWalks.voiceNotes", { count: voiceNotes.length }),
        )}
      </Text>
      <Pill text={formatDuration(elapsedMs)} tone={tones.danger} />
    </View>
  );
}
