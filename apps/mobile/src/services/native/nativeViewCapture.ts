import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import type { FileSystem } from "../fileSystem";
import type { ViewCapture } from "../viewCapture";

export function createNativeViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(view, size, destinationUri) {
      // On iOS only useRenderInContext can draw a tall view, and it does not scale: width and height
      // would be read as points and pad the image. Android reads them as pixels.
      const options = Platform.OS === "ios" ? { useRenderInContext: true } : size;
      const location = await captureRef(view, options);
      try {
        // iOS returns a path without a scheme, and releaseCapture accepts only that form.
        const uri = location.startsWith("/") ? `file://${location}` : location;
        await fileSystem.writeFile(destinationUri, await fileSystem.readBytes(uri));
      } finally {
        releaseCapture(location);
      }
    },
  };
}
