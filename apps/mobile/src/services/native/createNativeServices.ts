import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { z } from "zod";

import type { DeviceServices } from "../DeviceServices";
import { createPhotoFiles } from "../photoFiles";
import { createNativeConnectivity } from "./nativeConnectivity";
import { NativeDatePicker } from "./NativeDatePicker";
import { createNativeFileSystem } from "./nativeFileSystem";
import { nativeImageConverter } from "./nativeImageConverter";
import { nativeImagePicker } from "./nativeImagePicker";
import { nativeSystemSettings } from "./nativeSystemSettings";

const extraConfigSchema = z.object({ apiBaseUrl: z.string() });

export function createNativeServices(): DeviceServices {
  const { apiBaseUrl } = extraConfigSchema.parse(Constants.expoConfig?.extra);
  const fileSystem = createNativeFileSystem();
  return {
    storage: AsyncStorage,
    fileSystem,
    photoFiles: createPhotoFiles(fileSystem),
    imagePicker: nativeImagePicker,
    imageConverter: nativeImageConverter,
    DatePicker: NativeDatePicker,
    connectivity: createNativeConnectivity(),
    systemSettings: nativeSystemSettings,
    apiTransport: { baseUrl: apiBaseUrl, fetch: (request) => fetch(request) },
    clock: { now: () => new Date() },
  };
}
