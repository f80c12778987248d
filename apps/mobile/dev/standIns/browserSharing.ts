import type { DeviceServices } from "@/services/DeviceServices";
import type { FileSystem } from "@/services/fileSystem";
import { nativeClipboard } from "@/services/native/nativeClipboard";
import { createNativeViewCapture } from "@/services/native/nativeViewCapture";

import { getPreviewFlag } from "../previewSettings";

/** Sharing a file or saving it to the photo library downloads it. */
export function createBrowserSharing(
  fileSystem: FileSystem
): Pick<DeviceServices, "shareSheet" | "photoLibrary" | "clipboard" | "viewCapture"> {
  function downloadFile(uri: string): void {
    const href = URL.createObjectURL(fileSystem.createFormPart(uri));
    Object.assign(document.createElement("a"), { href, download: uri.split("/").at(-1) }).click();
  }
  return {
    clipboard: nativeClipboard,
    viewCapture: createNativeViewCapture(fileSystem),
    shareSheet: {
      async shareFiles(uris) {
        uris.forEach(downloadFile);
        return "shared";
      },
    },
    photoLibrary: {
      async saveImages(uris) {
        if (getPreviewFlag("imageSavingDenied")) return "denied";
        uris.forEach(downloadFile);
        return "saved";
      },
    },
  };
}
