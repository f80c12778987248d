import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { z } from "zod";

import type { DeviceServices } from "../DeviceServices";
import { createPhotoFiles } from "../photoFiles";
import { nativeArchive } from "./nativeArchive";
import { nativeClipboard } from "./nativeClipboard";
import { createNativeConnectivity } from "./nativeConnectivity";
import { NativeDatePicker } from "./NativeDatePicker";
import { nativeDocumentPicker } from "./nativeDocumentPicker";
import { createNativeFileSystem } from "./nativeFileSystem";
import { nativeImageConverter } from "./nativeImageConverter";
import { nativeImagePicker } from "./nativeImagePicker";
import { nativePhotoLibrary } from "./nativePhotoLibrary";
import { nativeShareSheet } from "./nativeShareSheet";
import { createNativeSpeechRecognizer } from "./nativeSpeechRecognizer";
import { nativeSystemSettings } from "./nativeSystemSettings";
import { createNativeViewCapture } from "./nativeViewCapture";

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ apiBaseUrl: z.string() }),
});

export function createNativeServices(): DeviceServices {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  const fileSystem = createNativeFileSystem();
  return {
    storage: AsyncStorage,
    fileSystem,
    photoFiles: createPhotoFiles(fileSystem),
    imagePicker: nativeImagePicker,
    imageConverter: nativeImageConverter,
    speechRecognizer: createNativeSpeechRecognizer(),
    photoLibrary: nativePhotoLibrary,
    viewCapture: createNativeViewCapture(fileSystem),
    shareSheet: nativeShareSheet,
    clipboard: nativeClipboard,
    documentPicker: nativeDocumentPicker,
    archive: nativeArchive,
    DatePicker: NativeDatePicker,
    connectivity: createNativeConnectivity(),
    systemSettings: nativeSystemSettings,
    apiTransport: { baseUrl: extra.apiBaseUrl, fetch: (request) => fetch(request) },
    clock: { now: () => new Date() },
    appVersion: version,
  };
}
