import type { ImagePicker } from "@/services/imagePicker";

import { getPreviewFlag } from "../previewSettings";
import { chooseFiles } from "./chooseFiles";

export const browserImagePicker: ImagePicker = {
  async pickImages(source) {
    if (getPreviewFlag(`${source}Denied`)) return { status: "denied" };
    const files = await chooseFiles({ accept: "image/*", multiple: source === "library" });
    // The fragment makes each URI end with the file's extension, as it does on a phone.
    const uris = files.map(
      (file) => `${URL.createObjectURL(file)}#${encodeURIComponent(file.name)}`
    );
    return { status: "granted", uris };
  },
  getPendingImageUris: async () => [],
};
