import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Whether the window needs the compact layouts, as on a 320-point phone or with display zoom. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
