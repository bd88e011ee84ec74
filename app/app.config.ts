import type { ExpoConfig } from "expo/config";
import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

const APPLICATION_ID = "app.chalkline.field";
const ACCENT_COLOR = "#1D4ED8";
// The outbox and drafts live in AsyncStorage, whose Android default is 6 MB.
const ASYNC_STORAGE_SIZE_MB = 200;

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
const buildProfile = process.env.EAS_BUILD_PROFILE ?? "development";
const isRelease =
  process.env.NODE_ENV === "production" || buildProfile !== "development";
if (isRelease && !apiUrl.startsWith("https://")) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${apiUrl}"`,
  );
}

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== "property" || item.key !== key,
      ),
      { type: "property", key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: "Chalkline",
  slug: "chalkline",
  scheme: "chalkline",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { es: "./assets/locales/es.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: ACCENT_COLOR,
    },
    // Without it, Android 12 and later may deliver the 08:00 alert late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
  },
  plugins: [
    "expo-background-task",
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACCENT_COLOR },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/icon-foreground.png",
        imageWidth: 240,
        backgroundColor: ACCENT_COLOR,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Chalkline uses the camera to add site photos to your notes.",
        photosPermission:
          "Chalkline adds the photos that you choose to your notes.",
        microphonePermission: false,
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default withAsyncStorageSize(config);
