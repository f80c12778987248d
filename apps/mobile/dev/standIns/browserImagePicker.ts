import type { ImagePicker } from "@/services/imagePicker";

import { getPreviewFlag } from "../previewSettings";
import { chooseFiles } from "./chooseFiles";

export const browserImagePicker: ImagePicker = {
  async pickImages(source) {
    if (getPreviewFlag(`${source}Denied`)) return { status: "denied" };
    const files = await chooseFiles({ accept: "image/*", multiple: source === "library" });
    return { status: "granted", uris: files.map((file) => URL.createObjectURL(file)) };
  },
  getPendingImageUris: async () => [],
};
