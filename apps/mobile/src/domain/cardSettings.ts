import { listAlterationsAfterFitting, listTriedAlterations } from "./alterationHistory";
import type { Language } from "./fields";
import { findFollowUpResult, listChainIssues, listIssuesOpenAtFitting } from "./issueHistory";
import type { ActionContext, ProjectRecords } from "./journal";
import { listPatternNotes } from "./patternNotes";
import { filterByFitting, findById } from "./recordList";
import type { Alteration } from "./schemas/alteration";
import { cardSchema, type Card } from "./schemas/card";
import type { Issue } from "./schemas/issue";
import type { Photo } from "./schemas/photo";

const cardSettingsSchema = cardSchema.omit({ id: true, projectId: true, createdAt: true });

export type CardSettings = Omit<Card, "id" | "projectId" | "createdAt">;
export type CardAudience = Card["audience"];

export interface CardDraft extends CardSettings {
  /** Photos that the change to the community audience deselected. Leaving it selects them again. */
  withheldPhotoIds?: string[];
}

export interface CardItems {
  issues: Issue[];
  alterations: Alteration[];
  patternNotes: string[];
  photos: Photo[];
}

/** Returns the records that a card of the fitting can show to the audience. */
export function listAvailableItems(
  records: ProjectRecords,
  { fittingId, audience }: Pick<CardSettings, "fittingId" | "audience">
): CardItems {
  const listIssues = audience === "customer" ? listIssuesOpenAtFitting : listChainIssues;
  const alterations = new Set([
    ...listTriedAlterations(records, fittingId),
    ...listAlterationsAfterFitting(records, fittingId),
  ]);
  return {
    issues: audience === "community" ? [] : listIssues(records, fittingId),
    alterations: [...alterations],
    patternNotes: audience === "customer" ? [] : listPatternNotes(records, fittingId),
    photos: filterByFitting(records.photos, fittingId),
  };
}

export function listSelectedItems(records: ProjectRecords, settings: CardSettings): CardItems {
  const { issues, alterations, patternNotes, photos } = listAvailableItems(records, settings);
  return {
    issues: issues.filter(({ id }) => settings.issueIds.includes(id)),
    alterations: alterations.filter(({ id }) => settings.alterationIds.includes(id)),
    patternNotes: settings.includePatternNotes ? patternNotes : [],
    photos: photos.filter(({ id }) => settings.photoIds.includes(id)),
  };
}

/** The pattern notes are selected together, so they count as one item. */
export function countItems({ issues, alterations, patternNotes, photos }: CardItems): number {
  return issues.length + alterations.length + Math.min(1, patternNotes.length) + photos.length;
}

/** Selects everything except the issues that were closed before the fitting. */
export function createDefaultSettings(
  records: ProjectRecords,
  fittingId: string,
  language: Language
): CardSettings {
  const audience = "teacher";
  const { issues, alterations, photos } = listAvailableItems(records, { fittingId, audience });
  const openIssues = listIssuesOpenAtFitting(records, fittingId);
  const currentIssues = issues.filter(
    (issue) =>
      issue.fittingId === fittingId ||
      openIssues.includes(issue) ||
      findFollowUpResult(issue, fittingId) !== null
  );
  return {
    fittingId,
    language,
    audience,
    amountDisplay: "asEntered",
    issueIds: currentIssues.map(({ id }) => id),
    alterationIds: alterations.map(({ id }) => id),
    includePatternNotes: true,
    photoIds: photos.map(({ id }) => id),
    hideFabric: false,
    hidePrivate: true,
  };
}

/** Keeps the user's selection, and resets whatever must not reach the new audience by default. */
export function changeAudience(
  records: ProjectRecords,
  draft: CardDraft,
  audience: CardAudience
): CardDraft {
  if (audience === draft.audience) return draft;
  const photoIds = [...new Set([...draft.photoIds, ...(draft.withheldPhotoIds ?? [])])];
  const withheldPhotoIds = photoIds.filter(
    (id) => audience === "community" && !findById(records.photos, id)?.faceHidden
  );
  return {
    ...draft,
    audience,
    hidePrivate: audience !== "personal",
    photoIds: photoIds.filter((id) => !withheldPhotoIds.includes(id)),
    withheldPhotoIds,
  };
}

/** Adds a card, unless one with the same settings is already stored. */
export function storeCard(
  records: ProjectRecords,
  settings: CardSettings,
  { now, createId }: ActionContext
): ProjectRecords {
  const settingsKey = getSettingsKey(settings);
  if (records.cards.some((card) => getSettingsKey(card) === settingsKey)) return records;
  const card: Card = {
    ...cardSettingsSchema.parse(settings),
    id: createId(),
    projectId: records.project.id,
    createdAt: now,
  };
  return { ...records, cards: [...records.cards, card] };
}

/** Parsing removes the other fields of a card or a draft and fixes the order of the rest. */
function getSettingsKey(settings: CardSettings): string {
  const values = Object.values(cardSettingsSchema.parse(settings));
  return JSON.stringify(values.map((value) => (Array.isArray(value) ? [...value].sort() : value)));
}
