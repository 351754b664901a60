import type { CalendarDay, LatLng, TaskStatus } from "@plumbmark/shared";
import type { FeatureCollection } from "geojson";
import type { ComponentType, Ref } from "react";
import type { Fix, PickedPhoto } from "./capture";

export interface MapBounds {
  southWest: LatLng;
  northEast: LatLng;
}

export interface TileLayer {
  id: string;
  /** With {z}, {x} and {y}. */
  template: string;
  minZoom: number;
  maxZoom: number;
}

export interface MapPin extends LatLng {
  id: string;
  status: TaskStatus;
  label: string;
}

export interface MapProps {
  /** What to show. The map goes there whenever it is given another object, and pans freely. */
  bounds: MapBounds;
  tileLayers: TileLayer[];
  shapeLayers: { id: string; geoJson: FeatureCollection }[];
  pins: MapPin[];
  ownPosition: Fix | null;
  onPressPin: (id: string) => void;
  onLongPress: (position: LatLng) => void;
  /** The map has come to rest, with this in its middle. */
  onMove: (middle: LatLng) => void;
}

export interface WebViewHandle {
  /** The page gets it as a "message" event on its window. */
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** An HTML file under the documents folder. It may load scripts from its own folder. */
  pagePath: string;
  /** What the page sends with window.ReactNativeWebView.postMessage. */
  onMessage: (message: string) => void;
  /** The system killed the page, most often for its memory. */
  onCrash: () => void;
}

export interface CameraViewHandle {
  takePhoto(): Promise<PickedPhoto>;
}

export interface CameraViewProps {
  ref: Ref<CameraViewHandle>;
  /** No photo can be taken before this. */
  onReady: () => void;
}

/** Opens when mounted: the system's dialog on Android, a calendar in our own sheet on iOS. */
export interface DatePickerProps {
  title: string;
  value: CalendarDay;
  onPick: (day: CalendarDay) => void;
  onCancel: () => void;
}

/** Map, WebView and CameraView each fill their parent. */
export interface Views {
  /** Null in an Android build without a maps key, where mounting a map would crash. */
  Map: ComponentType<MapProps> | null;
  WebView: ComponentType<WebViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
