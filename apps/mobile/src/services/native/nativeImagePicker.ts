import * as ExpoImagePicker from "expo-image-picker";
import { z } from "zod";

import type { ImagePicker, PhotoSource } from "../imagePicker";

/** Before Android 10 the camera also asks for storage access, and rejects if that is denied. */
const permissionErrorSchema = z.object({ code: z.literal("ERR_USER_REJECTED_PERMISSIONS") });

export const nativeImagePicker: ImagePicker = {
  async pickImages(source) {
    const permission =
      source === "camera"
        ? await ExpoImagePicker.requestCameraPermissionsAsync()
        : await ExpoImagePicker.requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: "denied" };

    try {
      return { status: "granted", uris: listAssetUris(await launchPicker(source)) };
    } catch (error) {
      if (permissionErrorSchema.safeParse(error).success) return { status: "denied" };
      throw error;
    }
  },

  async getPendingImageUris() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && "assets" in result ? listAssetUris(result) : [];
  },
};

function launchPicker(source: PhotoSource): Promise<ExpoImagePicker.ImagePickerResult> {
  return source === "camera"
    ? ExpoImagePicker.launchCameraAsync({ mediaTypes: "images" })
    : ExpoImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
      });
}

function listAssetUris(result: ExpoImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}
