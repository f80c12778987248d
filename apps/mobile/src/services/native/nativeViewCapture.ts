import { captureRef, releaseCapture } from "react-native-view-shot";

import type { FileSystem } from "../fileSystem";
import type { ViewCapture } from "../viewCapture";

export function createNativeViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(view, size, destinationUri) {
      const uri = await captureRef(view, { ...size, useRenderInContext: true });
      await fileSystem.writeFile(destinationUri, await fileSystem.readBytes(uri));
      releaseCapture(uri);
    },
  };
}
