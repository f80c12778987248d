import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

import englishStrings from "./locales/en.json";
import { version } from "./package.json";

const APP_IDENTIFIER = "app.basteline";
const BUILD_NUMBER = 1;
const ASYNC_STORAGE_SIZE_MB = 512;
const usageDescriptions = englishStrings.ios;

/** Release builds refuse cleartext HTTP, so with any other URL every review would fail on the phone. */
function getApiBaseUrl(): string {
  const apiBaseUrl = process.env.API_BASE_URL || "http://localhost:8080";
  if (process.env.NODE_ENV === "production" && URL.parse(apiBaseUrl)?.protocol !== "https:") {
    throw new Error(
      `API_BASE_URL must be an https URL in a release build, but it is "${apiBaseUrl}"`
    );
  }
  return apiBaseUrl;
}

/** Android caps the AsyncStorage database at 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB)
    );
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: "Basteline",
  slug: "basteline",
  scheme: "basteline",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: "./locales/en.json", "zh-Hans": "./locales/zh-Hans.json" },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    // iOS device backups include the photo directory, so they must include its records too.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
    // The default backup uploads photos to a cloud drive and stops at 25 MB.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-localization", { supportedLocales: ["en", "zh-Hans"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 200,
        backgroundColor: "#FAFAF8",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#161412" },
      },
    ],
    "@react-native-community/datetimepicker",
    [
      "expo-image-picker",
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        microphonePermission: usageDescriptions.NSMicrophoneUsageDescription,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        savePhotosPermission: usageDescriptions.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: usageDescriptions.NSMicrophoneUsageDescription,
        speechRecognitionPermission: usageDescriptions.NSSpeechRecognitionUsageDescription,
      },
    ],
  ],
  extra: { apiBaseUrl: getApiBaseUrl() },
};

export default withAsyncStorageSize(config);
