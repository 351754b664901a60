import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { useNow } from "../../../hooks/useNow";
import { formatDuration } from "../../../services/siteWalks/duration";
import type { VoiceNoteControls } from "./useVoiceNote";

export function VoiceNoteButton({ voice }: { voice: VoiceNoteControls }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1_000);
  const { speakingSince, toggle } = voice;
  const press = { onPress: toggle.run, isBusy: toggle.isBusy };

  if (speakingSince === null)
    return <Button {...press} icon={Mic} label={t("siteWalks.voice.record")} look="secondary" />;
  const time = formatDuration(now.getTime() - Date.parse(speakingSince));
  return (
    <Button {...press} icon={Square} label={t("siteWalks.voice.stop", { time })} look="danger" />
  );
}
