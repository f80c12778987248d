import type { ProjectRecords } from "@/domain/journal";
import type { Project } from "@/domain/schemas/project";
import { createSearchMatcher, normalizeSearchText } from "@/domain/searchText";
import { GARMENT_TYPES, isListKey } from "@/domain/vocabulary";
import { en } from "@/i18n/en";
import { zh } from "@/i18n/zh";

export const PROJECT_FILTERS = ["all", "inProgress", "wearable"] as const;
type ProjectFilter = (typeof PROJECT_FILTERS)[number];

export interface SearchCriteria {
  query: string;
  filter: ProjectFilter;
}

const FILTER_PREDICATES: Record<ProjectFilter, (project: Project) => boolean> = {
  all: () => true,
  inProgress: (project) => project.wearableFittingId === null,
  wearable: (project) => project.wearableFittingId !== null,
};

/** Projects are immutable, so an edited project is a new key and no entry goes stale. */
const searchTextCache = new WeakMap<Project, string>();

/** Matches the name, wearer, pattern source and garment type, the last in both languages. */
export function searchProjects(
  projects: readonly ProjectRecords[],
  { query, filter }: SearchCriteria
): ProjectRecords[] {
  const matchesFilter = FILTER_PREDICATES[filter];
  const matchesQuery = createSearchMatcher(query);
  return projects.filter(
    ({ project }) => matchesFilter(project) && matchesQuery(getSearchText(project))
  );
}

function getSearchText(project: Project): string {
  const cachedText = searchTextCache.get(project);
  if (cachedText !== undefined) return cachedText;

  const { name, wearerName, patternSource, garmentType } = project;
  const garmentLabels = isListKey(GARMENT_TYPES, garmentType)
    ? [en, zh].map(({ vocabulary }) => vocabulary.garmentType[garmentType])
    : [garmentType];
  const searchText = normalizeSearchText(
    [name, wearerName, patternSource, ...garmentLabels].join(" ")
  );
  searchTextCache.set(project, searchText);
  return searchText;
}
