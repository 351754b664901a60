import type { Audio } from "../../../apps/mobile/src/device";
import type { Disk } from "./disk";

const VOICE_NOTE_MS = 3000;
/** The boxes that open an m4a file, with no sound after them. */
const SILENT_M4A = Buffer.from("\0\0\0\x18ftypM4A \0\0\0\0M4A isom\0\0\0\x08mdat", "latin1");

export function nodeAudio(cacheFile: Disk["cache"]) {
  const playing = new Map<string, () => void>();
  let isAllowed = true;

  const audio: Audio = {
    requestPermission: async () => isAllowed,
    async record() {
      if (!isAllowed) throw new Error("Recording permission has not been granted");
      return {
        stop: async () => ({
          uri: await cacheFile("recording.m4a", SILENT_M4A),
          durationMs: VOICE_NOTE_MS,
        }),
      };
    },
    async play(uri, onEnd) {
      playing.set(uri, onEnd);
      return () => playing.delete(uri);
    },
  };

  const controls = {
    allowMicrophone(allowed: boolean) {
      isAllowed = allowed;
    },
    playingUris: () => [...playing.keys()],
    finishPlaying() {
      const endings = [...playing.values()];
      playing.clear();
      for (const onEnd of endings) onEnd();
    },
  };

  return { audio, controls };
}
