import { removeCaseAndSpacing } from "./alterationSum";
import type { Journal } from "./journal";
import { sortProjectsByCreation } from "./projects";
import type { Project } from "./schemas/project";
import { createSearchMatcher, normalizeSearchText } from "./searchText";

const MAX_SUGGESTION_COUNT = 8;

export interface Wearer {
  name: string;
  searchText: string;
  /** The wearer's most recently created project that has measurements. */
  measuredProject: Project | null;
}

/** Wearers by their name without case and spacing, the wearer of the newest project first. */
export type WearerIndex = ReadonlyMap<string, Wearer>;

export function indexWearers(journal: Journal): WearerIndex {
  const wearers = new Map<string, Wearer>();
  // Not by updatedAt: rating a round of an old project does not make its measurements recent.
  for (const { project } of sortProjectsByCreation(journal)) {
    const name = project.wearerName;
    if (name === "") continue;
    const key = removeCaseAndSpacing(name);
    const wearer = wearers.get(key) ?? {
      name,
      searchText: normalizeSearchText(name),
      measuredProject: null,
    };
    if (project.measurements.length > 0) wearer.measuredProject ??= project;
    wearers.set(key, wearer);
  }
  return wearers;
}

export function findWearer(wearers: WearerIndex, name: string): Wearer | undefined {
  return wearers.get(removeCaseAndSpacing(name));
}

/** Returns the known names that complete `text`, other than the one that it already equals. */
export function suggestWearerNames(wearers: WearerIndex, text: string): string[] {
  const matchesText = createSearchMatcher(text);
  const enteredWearer = findWearer(wearers, text);
  return [...wearers.values()]
    .filter((wearer) => wearer !== enteredWearer && matchesText(wearer.searchText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((wearer) => wearer.name);
}
