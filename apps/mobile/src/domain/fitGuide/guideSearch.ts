import { createSearchMatcher, normalizeSearchText } from "../searchText";
import { GARMENT_TYPES, isListKey, type BodyArea, type GarmentType } from "../vocabulary";
import { GUIDE_ENTRIES } from "./guideEntries";
import type { GarmentPart, GuideEntry } from "./GuideEntry";

const PARTS_BY_GARMENT_TYPE: Record<GarmentType, GarmentPart[]> = {
  dress: ["bodice", "sleeve", "skirt"],
  top: ["bodice", "sleeve"],
  shirt: ["bodice", "sleeve"],
  skirt: ["skirt"],
  trousers: ["trousers"],
  jacket: ["bodice", "sleeve"],
  coat: ["bodice", "sleeve"],
  vest: ["bodice"],
};

interface GuideFilter {
  query?: string;
  area?: BodyArea;
  /** Entries for this garment type come first. */
  garmentType?: string;
}

/** Searches titles, symptoms and usual names in both languages. */
export function searchGuide({ query = "", area, garmentType = "" }: GuideFilter): GuideEntry[] {
  const matchesQuery = createSearchMatcher(query);
  const entries = GUIDE_ENTRIES.filter(
    (entry) => (!area || entry.area === area) && matchesQuery(getSearchText(entry))
  );
  const parts = isListKey(GARMENT_TYPES, garmentType) ? PARTS_BY_GARMENT_TYPE[garmentType] : [];
  const isRelevant = (entry: GuideEntry): boolean =>
    entry.garmentParts.some((part) => parts.includes(part));
  return [...entries.filter(isRelevant), ...entries.filter((entry) => !isRelevant(entry))];
}

function getSearchText({ area, garmentParts, searchTerms, text }: GuideEntry): string {
  const descriptions = Object.values(text).flatMap(({ title, symptom }) => [title, symptom]);
  return normalizeSearchText([area, ...garmentParts, searchTerms, ...descriptions].join(" "));
}
