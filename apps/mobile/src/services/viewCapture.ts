import type { View } from "react-native";

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /**
   * Renders the view as a PNG at destinationUri. The view must be laid out at `size` physical
   * pixels. Its ancestors may hide or clip it.
   */
  captureView: (view: View, size: PixelSize, destinationUri: string) => Promise<void>;
}
