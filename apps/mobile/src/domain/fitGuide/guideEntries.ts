import { findById } from "../recordList";
import { armholeAndSleeveEntries } from "./entries/armholeAndSleeve";
import { bustAndBackEntries } from "./entries/bustAndBack";
import { neckAndShoulderEntries } from "./entries/neckAndShoulder";
import { trousersEntries } from "./entries/trousers";
import { waistAndHipEntries } from "./entries/waistAndHip";
import type { GuideEntry } from "./GuideEntry";

/** In fitting order, from the top down. */
export const GUIDE_ENTRIES: readonly GuideEntry[] = [
  ...neckAndShoulderEntries,
  ...bustAndBackEntries,
  ...armholeAndSleeveEntries,
  ...waistAndHipEntries,
  ...trousersEntries,
];

export function findGuideEntry(entryId: string | null): GuideEntry | undefined {
  return findById(GUIDE_ENTRIES, entryId);
}
