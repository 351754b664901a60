import type { Audio as DeviceAudio, VoiceRecording } from "@plumbmark/mobile/src/device";
import type { Controls } from "../switches";
import type { Disk } from "./disk";

/** Records a soft tone, so that no microphone is needed. */
async function recordTone(disk: Disk): Promise<VoiceRecording> {
  const context = new AudioContext();
  const microphone = context.createMediaStreamDestination();
  const tone = new OscillatorNode(context, { frequency: 330 });
  tone.connect(new GainNode(context, { gain: 0.05 })).connect(microphone);
  tone.start();

  const recorder = new MediaRecorder(microphone.stream, { mimeType: "audio/mp4" });
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  const startedAt = Date.now();
  recorder.start();

  return {
    async stop() {
      const durationMs = Date.now() - startedAt;
      recorder.stop();
      const uri = await disk.cache(await recorded);
      await context.close();
      return { uri, durationMs };
    },
  };
}

export function browserAudio(controls: Controls, disk: Disk): DeviceAudio {
  return {
    requestPermission: async () => controls.get().microphone,
    record: () => recordTone(disk),
    async play(uri, onEnd) {
      const player = new Audio(uri);
      player.onended = onEnd;
      await player.play();
      return () => player.pause();
    },
  };
}
