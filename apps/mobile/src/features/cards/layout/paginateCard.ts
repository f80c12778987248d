import { textStyles } from "@/design-system";
import type { Language } from "@/domain/fields";

import { EMPTY_ENTRY, type CardDocument, type CardEntry, type CardHeader } from "../cardDocument";
import {
  estimateBodyLines,
  estimateEmptyPageHeight,
  estimateEntryHeight,
  estimatePhotoRowHeight,
  HEADING_HEIGHT,
} from "./blockEstimates";
import { EXTENDED_PAGE_HEIGHT, FULL_PAGE_HEIGHT } from "./cardMetrics";
import { arrangePhotoRows, type PhotoRow } from "./photoRows";

/** The fewest lines of a text that a page break leaves on either side. */
const MIN_SPLIT_LINE_COUNT = 3;
/** A section up to this height moves to the next page as a whole. */
const MAX_UNSPLIT_SECTION_HEIGHT = FULL_PAGE_HEIGHT / 4;
const MIN_LAST_PAGE_HEIGHT = FULL_PAGE_HEIGHT / 3;

export type CardBlock =
  | { type: "photos"; row: PhotoRow }
  | { type: "heading"; title: string; isContinued: boolean }
  | { type: "entry"; entry: CardEntry };

export interface CardPage {
  language: Language;
  header: CardHeader;
  blocks: CardBlock[];
  /** In card units. */
  estimatedHeight: number;
  number: number;
  pageCount: number;
}

/**
 * Distributes a document over pages by estimated heights. A page is as tall as its content needs, so
 * a wrong estimate changes the height of an image and never cuts anything off.
 */
export function paginateCard(cardDocument: CardDocument): CardPage[] {
  const pages = fillPages(cardDocument, FULL_PAGE_HEIGHT);
  if ((pages.at(-1)?.estimatedHeight ?? 0) >= MIN_LAST_PAGE_HEIGHT) return pages;
  const extendedPages = fillPages(cardDocument, EXTENDED_PAGE_HEIGHT);
  return extendedPages.length < pages.length ? extendedPages : pages;
}

function fillPages(
  { language, header, photos, sections }: CardDocument,
  pageHeight: number
): CardPage[] {
  type PageContent = Pick<CardPage, "blocks" | "estimatedHeight">;
  let page: PageContent = { blocks: [], estimatedHeight: estimateEmptyPageHeight(header, true) };
  const pages = [page];

  /** Starts a page if the current one has no room for `height`, and returns whether it did. */
  function breakPageFor(height: number): boolean {
    if (page.blocks.length === 0 || page.estimatedHeight + height <= pageHeight) return false;
    page = { blocks: [], estimatedHeight: estimateEmptyPageHeight(header, false) };
    pages.push(page);
    return true;
  }

  function addBlock(block: CardBlock, height: number): void {
    page.blocks.push(block);
    page.estimatedHeight += height;
  }

  function addEntry(entry: CardEntry, title: string, isFirstInSection: boolean): void {
    const [shortestPart] = splitEntry(entry, 0);
    const minHeight = estimateEntryHeight(shortestPart) + (isFirstInSection ? HEADING_HEIGHT : 0);
    const isOnNewPage = breakPageFor(minHeight);
    if (isFirstInSection || isOnNewPage) {
      addBlock({ type: "heading", title, isContinued: !isFirstInSection }, HEADING_HEIGHT);
    }
    const [part, remainder] = splitEntry(entry, pageHeight - page.estimatedHeight);
    addBlock({ type: "entry", entry: part }, estimateEntryHeight(part));
    if (remainder) addEntry(remainder, title, false);
  }

  for (const row of arrangePhotoRows(photos)) {
    const height = estimatePhotoRowHeight(row);
    breakPageFor(height);
    addBlock({ type: "photos", row }, height);
  }
  for (const { title, entries } of sections) {
    const height = entries.reduce((sum, entry) => sum + estimateEntryHeight(entry), HEADING_HEIGHT);
    if (height <= MAX_UNSPLIT_SECTION_HEIGHT) breakPageFor(height);
    entries.forEach((entry, index) => addEntry(entry, title, index === 0));
  }
  return pages.map((content, index) => ({
    ...content,
    language,
    header,
    number: index + 1,
    pageCount: pages.length,
  }));
}

/** Splits the entry's body after the lines that fit in maxHeight, unless it is too short to split. */
function splitEntry(entry: CardEntry, maxHeight: number): [CardEntry, CardEntry?] {
  const lines = estimateBodyLines(entry);
  const maxBodyHeight = maxHeight - estimateEntryHeight({ ...entry, body: "" });
  const maxLineCount = Math.floor(maxBodyHeight / textStyles.note.lineHeight);
  if (lines.length <= maxLineCount || lines.length < 2 * MIN_SPLIT_LINE_COUNT) return [entry];

  const lastSplitIndex = lines.length - MIN_SPLIT_LINE_COUNT;
  const splitIndex = Math.max(MIN_SPLIT_LINE_COUNT, Math.min(maxLineCount, lastSplitIndex));
  return [
    { ...entry, body: lines.slice(0, splitIndex).join("") },
    { ...EMPTY_ENTRY, isIndented: entry.isIndented, body: lines.slice(splitIndex).join("") },
  ];
}
