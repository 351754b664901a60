import { wallClock, type VoiceNote } from "@plumbmark/shared";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Card } from "../../../components/Card";
import { DeleteButton } from "../../../components/DeleteButton";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useAction, useShowError } from "../../../hooks/useAction";
import { useRow } from "../../../hooks/useLocalQuery";
import { useAccount } from "../../../providers/AccountProvider";
import { useDevice } from "../../../providers/DeviceContext";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { formatDuration } from "../../../services/siteWalks/duration";
import { fetchVoiceNote } from "../../../services/siteWalks/media";
import { colours, layout } from "../../../theme";

/** Plays one note at a time. */
export function VoiceNotesCard({ notes }: { notes: VoiceNote[] }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { audio, files } = useDevice();
  const toast = useToast();
  const showError = useShowError();
  const [playing, setPlaying] = useState<{ id: string; path: string } | null>(null);

  useEffect(() => {
    if (!playing) return;
    const started = audio
      .play(files.uriOf(playing.path), () => setPlaying(null))
      .catch((error: unknown) => {
        setPlaying(null);
        showError(error);
      });
    return () => void started.then((stop) => stop?.());
  }, [audio, files, playing, showError]);

  const play = useAction(async (note: VoiceNote) => {
    const path = await fetchVoiceNote(account, note);
    if (path === null) toast(t("siteWalks.notUploaded"));
    else setPlaying({ id: note.id, path });
  });

  return (
    <Card>
      <View style={layout.line}>
        <Text variant="section">{t("siteWalks.voice.heading")}</Text>
        <ActivityIndicator animating={play.isBusy} color={colours.primary} aria-hidden />
      </View>
      {notes.map((note) => (
        <NoteLine
          key={note.id}
          note={note}
          isPlaying={note.id === playing?.id}
          onPress={() => (note.id === playing?.id ? setPlaying(null) : play.run(note))}
        />
      ))}
    </Card>
  );
}

interface NoteLineProps {
  note: VoiceNote;
  isPlaying: boolean;
  onPress: () => void;
}

function NoteLine({ note, isPlaying, onPress }: NoteLineProps): ReactNode {
  const { t } = useTranslation();
  const walk = useRow("siteWalk", note.siteWalkId);
  const { time } = wallClock(new Date(note.recordedAt), useProject().project.timeZone);
  return (
    <View style={layout.line}>
      <IconButton
        icon={isPlaying ? Square : Play}
        label={isPlaying ? t("siteWalks.voice.stopPlaying") : t("siteWalks.voice.play", { time })}
        look="boxed"
        isActive={isPlaying}
        onPress={onPress}
      />
      <Text variant="label" style={layout.fill}>
        {t("siteWalks.voice.spokenAt", { time })}
      </Text>
      <Text variant="meta">{formatDuration(note.durationMs)}</Text>
      {walk && (
        <DeleteButton
          subject={{ entity: "voiceNote", row: note }}
          root={{ entity: "siteWalk", row: walk }}
          place="row"
        />
      )}
    </View>
  );
}
