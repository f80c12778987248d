import { Asset, requestPermissionsAsync } from "expo-media-library";

import type { PhotoLibrary } from "../photoLibrary";

const IS_WRITE_ONLY = true;

export const nativePhotoLibrary: PhotoLibrary = {
  async saveImages(uris) {
    const permission = await requestPermissionsAsync(IS_WRITE_ONLY);
    if (!permission.granted) return "denied";
    for (const uri of uris) await Asset.create(uri);
    return "saved";
  },
};
