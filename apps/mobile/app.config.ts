import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "com.plumbmark.app";
/** PALETTE.primary. Expo reads this file by itself, so it can't import our TypeScript. */
const BLUE = "#1e40af";

const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const buildNumber = Number(process.env.BUILD_NUMBER || 1);

const cameraPermission = "Plumbmark uses the camera to photograph defects, fixes and site walks.";
const photosPermission = "Plumbmark adds the photos that you choose to tasks, checklists and logs.";
const microphonePermission = "Plumbmark uses the microphone for voice notes on a site walk.";
const locationPermission =
  "Plumbmark uses your location to place tasks on drawings and to record the track of a site walk.";

const config: ExpoConfig = {
  name: "Plumbmark",
  slug: "plumbmark",
  scheme: "plumbmark",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  extra: { hasMapsKey: Boolean(mapsKey) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BLUE,
    },
    // The server holds the projects. A backup would copy them to a private Google account.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: before Android 10 the picker opens no camera without it.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  plugins: [
    "expo-router",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: BLUE },
    ],
    ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission }],
    ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: locationPermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
    // This only uploads source maps, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
};

export default config;
