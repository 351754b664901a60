import type { Recording, SiteWalk } from "@plumbmark/shared";
import { Redirect } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { Screen } from "../../../components/Screen";
import { useAction } from "../../../hooks/useAction";
import { useKeepAwake } from "../../../hooks/useKeepAwake";
import { useVisibleRoot } from "../../../hooks/useRows";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { endRecording, type Ending } from "../../../services/siteWalks/walk";
import { layout, sizes } from "../../../theme";
import { useContents } from "../useContents";
import { GpsStrip, RecordedSoFar } from "./RecorderStatus";
import { useShutter } from "./useShutter";
import { useTracking } from "./useTracking";
import { useVoiceNote } from "./useVoiceNote";
import { useWalkPermissions } from "./useWalkPermissions";
import { ShutterButton, Viewfinder } from "./Viewfinder";
import { VoiceNoteButton } from "./VoiceNoteButton";

/** Records until the walk is finished, and then gives way to its review. */
export function RecorderScreen({ walkId }: { walkId: string }): ReactNode {
  const { t } = useTranslation();
  const { access, mayRecord, home } = useProject();
  const walk = useVisibleRoot("siteWalk", walkId);
  if (!walk) return <AbsentScreen title={t("words.entity.siteWalk")} row={walk} />;

  const recording = walk.recordings.at(-1);
  const isOwn = mayRecord && walk.createdBy === access.memberId;
  if (!isOwn || !recording || walk.endedAt !== null)
    return <Redirect href={`${home}/walks/${walkId}`} />;
  return <Recorder walk={walk} recording={recording} />;
}

function Recorder({ walk, recording }: { walk: SiteWalk; recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [permissions, askAgain] = useWalkPermissions();
  const tracking = useTracking(walk.id, permissions);
  const shutter = useShutter(walk, permissions?.hasCamera, tracking.latest);
  const voice = useVoiceNote(walk, recording);
  const contents = useContents(walk, recording);
  const [isLeaving, setLeaving] = useState(false);
  const { width, height } = useWindowDimensions();
  const isOnItsSide = width > height;
  useKeepAwake(true);
  usePreventRemove(true, () => setLeaving(true));

  const end = useAction(async (next: Ending["next"]) => {
    await voice.stop();
    await endRecording(account, walk, { next });
  });

  // A photo that is still being saved belongs to this recording.
  const ending = {
    look: "outline",
    isDisabled: shutter.isBusy || end.isBusy,
    grows: true,
  } as const;
  const footer = (
    <>
      <Button {...ending} label={t("siteWalks.finish")} onPress={() => end.run("finish")} />
      <Button {...ending} label={t("siteWalks.next")} onPress={() => end.run("recording")} />
    </>
  );

  return (
    <Screen
      title={t("siteWalks.recording", { number: walk.recordings.length })}
      subtitle={t("words.entity.siteWalk")}
      footer={footer}
      hasSyncStrip={false}
    >
      <GpsStrip tracking={tracking} onRetry={askAgain} />
      <View style={[layout.fill, isOnItsSide && styles.sideBySide]}>
        <Viewfinder shutter={shutter} onRetry={askAgain} />
        <View style={[layout.padded, layout.stack, isOnItsSide ? styles.side : layout.column]}>
          <RecordedSoFar recording={recording} contents={contents} />
          <View style={isOnItsSide ? layout.stack : layout.line}>
            <VoiceNoteButton voice={voice} />
            <ShutterButton shutter={shutter} />
          </View>
        </View>
      </View>
      {isLeaving && (
        <ConfirmSheet
          title={t("siteWalks.leave.title")}
          text={t("siteWalks.leave.text")}
          confirmLabel={t("siteWalks.finish")}
          cancelLabel={t("siteWalks.leave.stay")}
          onConfirm={() => end.run("finish")}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  side: { width: sizes.column / 2, alignSelf: "center" },
});
