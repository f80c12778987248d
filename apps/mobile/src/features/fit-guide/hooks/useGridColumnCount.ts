import { useWindowDimensions } from "react-native";

/** At a font scale of 1. In a narrower window, two columns would break titles inside a word. */
const MIN_TWO_COLUMN_WIDTH = 260;

export function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_TWO_COLUMN_WIDTH * fontScale ? 1 : 2;
}
