import type { View } from "react-native";

export interface ViewCapture {
  /** Renders the view as a PNG of the given pixel size at destinationUri. */
  captureView: (
    view: View,
    size: { width: number; height: number },
    destinationUri: string
  ) => Promise<void>;
}
