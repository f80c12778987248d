import * as ExpoImagePicker from "expo-image-picker";

import type { ImagePicker } from "../imagePicker";

export const nativeImagePicker: ImagePicker = {
  async pickImages(source) {
    const permission =
      source === "camera"
        ? await ExpoImagePicker.requestCameraPermissionsAsync()
        : await ExpoImagePicker.requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: "denied" };

    const result =
      source === "camera"
        ? await ExpoImagePicker.launchCameraAsync({ mediaTypes: "images" })
        : await ExpoImagePicker.launchImageLibraryAsync({
            mediaTypes: "images",
            allowsMultipleSelection: true,
            orderedSelection: true,
          });
    return { status: "granted", uris: listAssetUris(result) };
  },

  async getPendingImageUris() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && "assets" in result ? listAssetUris(result) : [];
  },
};

function listAssetUris(result: ExpoImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}
