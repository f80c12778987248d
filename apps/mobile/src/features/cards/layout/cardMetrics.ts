import { PixelRatio } from "react-native";

export const IMAGE_WIDTH_PX = 1080;

// The card is designed in card units, which do not depend on the screen. Every length below uses them.
export const PAGE_WIDTH = 400;
/** The height at which content moves to the next page. A page grows rather than clip its content. */
export const FULL_PAGE_HEIGHT = 940;
/** Replaces FULL_PAGE_HEIGHT when that avoids a nearly empty last page. */
export const EXTENDED_PAGE_HEIGHT = 1100;
export const PAGE_PADDING = 30;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_PADDING;
export const BLOCK_GAP = 12;
export const INLINE_GAP = 8;
export const BODY_GAP = 3;
export const PIN_DIAMETER = 24;
export const LEGEND_PIN_DIAMETER = 18;
export const ENTRY_INDENT = PIN_DIAMETER + 10;
export const MAX_AMOUNT_WIDTH = 170;

/**
 * Converts card units so that a page is IMAGE_WIDTH_PX physical pixels wide on every screen. A view
 * is captured at the screen's resolution, and enlarging the capture would blur its text.
 */
export function toPoints(cardUnits: number): number {
  return (cardUnits * IMAGE_WIDTH_PX) / PAGE_WIDTH / PixelRatio.get();
}
