import { buildCardContent } from "@/domain/cardContent";
import type { CardSettings } from "@/domain/cardSettings";
import type { ProjectRecords } from "@/domain/journal";

import { createCardDocument } from "./cardDocument";
import { formatCardText } from "./cardText";
import { paginateCard, type CardPage } from "./layout/paginateCard";

export interface CardOutput {
  text: string;
  /** The preview shows these pages, and each becomes one image. */
  pages: CardPage[];
  /** True when the card has nothing below its header. */
  isEmpty: boolean;
}

export function createCardOutput(records: ProjectRecords, settings: CardSettings): CardOutput {
  const content = buildCardContent(records, settings);
  const cardDocument = createCardDocument(content);
  return {
    text: formatCardText(cardDocument),
    pages: paginateCard(cardDocument),
    isEmpty: cardDocument.photos.length + cardDocument.sections.length === 0,
  };
}
