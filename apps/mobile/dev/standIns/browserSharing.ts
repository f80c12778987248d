import type { DeviceServices } from "@/services/DeviceServices";
import type { FileSystem } from "@/services/fileSystem";
import { nativeClipboard } from "@/services/native/nativeClipboard";
import { createNativeViewCapture } from "@/services/native/nativeViewCapture";

import { getPreviewFlag } from "../previewSettings";

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 150;

/** Sharing a file or saving it to the photo library downloads it. */
export function createBrowserSharing(
  fileSystem: FileSystem
): Pick<DeviceServices, "shareSheet" | "photoLibrary" | "clipboard" | "viewCapture"> {
  async function downloadFiles(uris: readonly string[]): Promise<void> {
    for (const uri of uris) {
      const href = URL.createObjectURL(fileSystem.createFormPart(uri));
      Object.assign(document.createElement("a"), { href, download: uri.split("/").at(-1) }).click();
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    }
  }
  return {
    clipboard: nativeClipboard,
    viewCapture: createNativeViewCapture(fileSystem),
    shareSheet: {
      async shareFiles(uris) {
        await downloadFiles(uris);
        return "shared";
      },
    },
    photoLibrary: {
      async saveImages(uris) {
        if (getPreviewFlag("imageSavingDenied")) return "denied";
        await downloadFiles(uris);
        return "saved";
      },
    },
  };
}
