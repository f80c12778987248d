import { textStyles } from "@/design-system";

import type { CardEntry, CardHeader } from "../cardDocument";
import {
  BLOCK_GAP,
  BODY_GAP,
  CONTENT_WIDTH,
  ENTRY_INDENT,
  INLINE_GAP,
  LEGEND_PIN_DIAMETER,
  MAX_AMOUNT_WIDTH,
  PAGE_PADDING,
} from "./cardMetrics";
import { listLabeledMarkers, type PhotoRow } from "./photoRows";
import { estimateLines, estimateTextHeight, estimateTextWidth } from "./textEstimates";

const DIVIDER_HEIGHT = BLOCK_GAP + 2;
const FOOTER_HEIGHT = DIVIDER_HEIGHT + BLOCK_GAP + textStyles.caption.lineHeight;

export const HEADING_HEIGHT = DIVIDER_HEIGHT + BLOCK_GAP + textStyles.overline.lineHeight;

/** Returns the height of a page without blocks: its padding, header and footer. */
export function estimateEmptyPageHeight(header: CardHeader, isFirstPage: boolean): number {
  const titleHeight = isFirstPage
    ? estimateTextHeight(header.title, "title", CONTENT_WIDTH) +
      estimateTextHeight(header.details.join("\n"), "caption", CONTENT_WIDTH)
    : estimateTextHeight(header.title, "heading", CONTENT_WIDTH);
  const headerHeight = textStyles.overline.lineHeight + 2 * BODY_GAP + titleHeight;
  return 2 * PAGE_PADDING + headerHeight + FOOTER_HEIGHT;
}

export function estimatePhotoRowHeight(row: PhotoRow): number {
  const labelWidth = CONTENT_WIDTH / row.photos.length - LEGEND_PIN_DIAMETER - INLINE_GAP;
  const legendHeights = row.photos.map((photo) =>
    listLabeledMarkers(photo).reduce(
      (sum, { label }) => sum + INLINE_GAP + estimateTextHeight(label, "caption", labelWidth),
      0
    )
  );
  return BLOCK_GAP + row.height + Math.max(...legendHeights);
}

export function estimateBodyLines(entry: CardEntry): string[] {
  return estimateLines(entry.body, "note", getEntryWidth(entry));
}

export function estimateEntryHeight(entry: CardEntry): number {
  const amountWidth = Math.min(MAX_AMOUNT_WIDTH, estimateTextWidth(entry.amount, "bodyStrong"));
  const titleWidth = getEntryWidth(entry) - (entry.amount === "" ? 0 : amountWidth + BLOCK_GAP);
  return (
    BLOCK_GAP +
    estimateTextHeight(entry.title, "bodyStrong", titleWidth) +
    estimateTextHeight(entry.detail, "caption", titleWidth) +
    BODY_GAP +
    estimateBodyLines(entry).length * textStyles.note.lineHeight
  );
}

function getEntryWidth({ isIndented }: CardEntry): number {
  return CONTENT_WIDTH - (isIndented ? ENTRY_INDENT : 0);
}
