import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

import englishStrings from "./locales/en.json";
import { version } from "./package.json";

const APP_IDENTIFIER = "app.basteline";
const ASYNC_STORAGE_SIZE_MB = 512;
const usageDescriptions = englishStrings.ios;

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
  userInterfaceStyle: "automatic",
  locales: { en: "./locales/en.json", "zh-Hans": "./locales/zh-Hans.json" },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    // iOS device backups include the photo directory, so they must include its records too.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_IDENTIFIER,
    // The default backup uploads photos to a cloud drive and stops at 25 MB.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-localization",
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
  extra: { apiBaseUrl: process.env.API_BASE_URL ?? "http://localhost:8080" },
};

export default withAsyncStorageSize(config);
