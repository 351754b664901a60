import type { Recording, SiteWalk } from "@plumbmark/shared";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction, useShowError, type Action } from "../../../hooks/useAction";
import { useAccount } from "../../../providers/AccountProvider";
import { useDevice } from "../../../providers/DeviceContext";
import { useToast } from "../../../providers/ToastProvider";
import { startVoiceNote, type SpokenNote } from "../../../services/siteWalks/media";

export interface VoiceNoteControls {
  /** When the note that is being spoken began. */
  speakingSince: string | null;
  toggle: Action;
  /** Saves the note that is being spoken, if any. */
  stop: () => Promise<void>;
}

export function useVoiceNote(walk: SiteWalk, recording: Recording): VoiceNoteControls {
  const { t } = useTranslation();
  const account = useAccount();
  const { audio } = useDevice();
  const toast = useToast();
  const showError = useShowError();
  // A promise, so that a microphone that is still starting can be stopped too.
  const spoken = useRef<Promise<SpokenNote | null>>(null);
  const [speakingSince, setSpeakingSince] = useState<string | null>(null);

  async function start(): Promise<SpokenNote | null> {
    if (!(await audio.requestPermission())) {
      toast(t("siteWalks.voice.denied"));
      return null;
    }
    const note = await startVoiceNote(account, audio, walk, recording);
    setSpeakingSince(note.recordedAt);
    return note;
  }

  const stop = useCallback(async () => {
    const starting = spoken.current;
    spoken.current = null;
    const note = await starting;
    setSpeakingSince(null);
    await note?.stopAndSave();
  }, []);

  const toggle = useAction(() => {
    if (speakingSince !== null) return stop();
    spoken.current = start().catch((error: unknown) => {
      showError(error);
      return null;
    });
    return spoken.current;
  });

  useEffect(() => () => void stop().catch(showError), [stop, showError]);
  return { speakingSince, toggle, stop };
}
