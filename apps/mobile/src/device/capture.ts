import type { Size } from "@plumbmark/shared";
import type { Stop } from "./system";

export type Permission = "granted" | "denied" | "undetermined";

export interface PickedPhoto {
  /** In a cache that may be purged, and in any format that the phone uses. */
  uri: string;
  /** Tags by their EXIF names, as expo-image-picker gives them. */
  exif: Record<string, unknown>;
}

export interface Camera {
  /** Asks if the person hasn't been asked yet. */
  requestPermission(): Promise<boolean>;
  /** The system camera. Gives nothing when cancelled. */
  takePhoto(): Promise<PickedPhoto[]>;
  pickFromGallery(options: { multiple: boolean }): Promise<PickedPhoto[]>;
  /** What was being taken or picked when Android killed the app. Given only once. */
  recoverPhotos(): Promise<PickedPhoto[]>;
}

export interface JpegOptions {
  /** Is given the upright size, and says what to resize to. Null keeps the size. */
  resize: (upright: Size) => { width: number } | { height: number } | null;
  /** From 0 to 1. */
  quality: number;
}

export interface Images {
  /** Writes an upright JPEG with no EXIF to the cache. */
  toJpeg(uri: string, options: JpegOptions): Promise<Size & { uri: string }>;
}

export interface Fix {
  lat: number;
  lng: number;
  /** In metres. Null when the phone doesn't say. */
  accuracy: number | null;
}

export interface Location {
  permission(): Promise<Permission>;
  requestPermission(): Promise<boolean>;
  /** Reports fixes, about one a second, until stopped. Throws when location is switched off. */
  watch(onFix: (fix: Fix) => void): Promise<Stop>;
}

export interface VoiceRecording {
  /** Gives an m4a file. */
  stop(): Promise<{ uri: string; durationMs: number }>;
}

export interface Audio {
  requestPermission(): Promise<boolean>;
  record(): Promise<VoiceRecording>;
  play(uri: string, onEnd: () => void): Promise<Stop>;
}
