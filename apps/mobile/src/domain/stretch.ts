import { normalizeSearchText } from "./searchText";

const NO_STRETCH = /^(?:none|non?[- ]?stretch|no|无|无弹[力性]?|没有)$/;
const PERCENTAGE =
  /^(?:about|approx\.?|around|[~≈]|大?约)?\s*(\d{1,3}(?:[.,。]\d{1,2})?)\s*(?:%|per ?cent)?\s*(?:stretch|左右)?$/;

/** Reads a fabric's stretch, such as "20", "about 12,5 %" or "none". Returns null for other text. */
export function parseStretchPercent(text: string): number | null {
  const normalizedText = normalizeSearchText(text).trim();
  if (NO_STRETCH.test(normalizedText)) return 0;
  const numberText = PERCENTAGE.exec(normalizedText)?.[1];
  return numberText === undefined ? null : Number(numberText.replace(/[,。]/, "."));
}
