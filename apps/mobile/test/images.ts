import { ImageFormat, Skia } from "@shopify/react-native-skia";

export function createSolidJpeg(width: number, height: number, color = "tan"): Uint8Array {
  const surface = Skia.Surface.Make(width, height)!;
  surface.getCanvas().drawColor(Skia.Color(color));
  const bytes = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 90);
  surface.dispose();
  return bytes;
}
