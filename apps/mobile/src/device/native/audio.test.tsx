import * as ExpoAudio from "expo-audio";
import { Platform } from "react-native";
import { audio } from "./audio";

jest.mock("expo-audio", () => ({
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: ".m4a",
      ios: { outputFormat: "aac " },
      android: { outputFormat: "mpeg4" },
    },
  },
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

let player;

beforeEach(() => {
  let durationMillis = 4200.4;
  ExpoAudio.AudioModule.AudioRecorder.mockImplementation(() => ({
    uri: "file:///note.m4a",
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: () => ({ durationMillis }),
    stop: async () => (durationMillis = 0),
    release: jest.fn(),
  }));
  player = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  ExpoAudio.createAudioPlayer.mockReturnValue(player);
});

const reportStatus = (status) => player.addListener.mock.lastCall[1](status);

test("recording is allowed in the audio mode, even on a silenced phone", async () => {
  await audio.record();

  expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
  });
});

test("a voice note is recorded as m4a into the documents folder", async () => {
  await audio.record();

  expect(ExpoAudio.AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: ".m4a",
    directory: "document",
    outputFormat: Platform.select({ ios: "aac ", android: "mpeg4" }),
  });
});

test("a stopped recording has the length that it had before stopping", async () => {
  const recording = await audio.record();

  expect(await recording.stop()).toEqual({ uri: "file:///note.m4a", durationMs: 4200 });
});

test("a note plays through the loudspeaker", async () => {
  await audio.play("file:///note.m4a", jest.fn());

  expect(ExpoAudio.setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test.each([
  [{ didJustFinish: false, error: null }, 0],
  [{ didJustFinish: true, error: null }, 1],
  [{ didJustFinish: false, error: "Source error" }, 1],
])("a status of %j ends the playing %i times", async (status, times) => {
  const onEnd = jest.fn();
  await audio.play("file:///note.m4a", onEnd);

  reportStatus(status);

  expect(onEnd).toHaveBeenCalledTimes(times);
});

test("stopping a note that has ended frees its player only once", async () => {
  const stop = await audio.play("file:///note.m4a", jest.fn());
  reportStatus({ didJustFinish: true });

  stop();

  expect(player.release).toHaveBeenCalledTimes(1);
});
