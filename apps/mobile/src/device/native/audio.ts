import * as ExpoAudio from "expo-audio";
import { Platform } from "react-native";
import type { Audio, VoiceRecording } from "../capture";
import type { Stop } from "../system";
import { askUnlessGranted } from "./permission";

// The other preset records 3gp on Android, which iOS can't play.
const { extension, sampleRate, ios, android } = ExpoAudio.RecordingPresets.HIGH_QUALITY;

/** Flat, since the native recorder reads its platform's options beside the shared ones. */
const SPEECH: Partial<ExpoAudio.RecordingOptions> = {
  ...(Platform.OS === "ios" ? ios : android),
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: "document",
};

/** iOS records only while this allows it, and meanwhile plays through the earpiece. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  return ExpoAudio.setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

async function record(): Promise<VoiceRecording> {
  await allowRecording(true);
  const recorder = new ExpoAudio.AudioModule.AudioRecorder(SPEECH);
  await recorder.prepareToRecordAsync();
  recorder.record();

  return {
    async stop() {
      try {
        // Stopping resets the duration.
        const { durationMillis } = recorder.getStatus();
        await recorder.stop();
        if (!recorder.uri) throw new Error("The recorder wrote no file.");
        return { uri: recorder.uri, durationMs: Math.round(durationMillis) };
      } finally {
        recorder.release();
      }
    },
  };
}

async function play(uri: string, onEnd: () => void): Promise<Stop> {
  await allowRecording(false);
  const player = ExpoAudio.createAudioPlayer({ uri });
  let isStopped = false;

  const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
    if (!didJustFinish && !error) return;
    stop();
    onEnd();
  });

  function stop(): void {
    // A released player throws at any call.
    if (isStopped) return;
    isStopped = true;
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  player.play();
  return stop;
}

export const audio: Audio = {
  requestPermission: () =>
    askUnlessGranted(
      ExpoAudio.getRecordingPermissionsAsync,
      ExpoAudio.requestRecordingPermissionsAsync,
    ),
  record,
  play,
};
