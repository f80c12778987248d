import type { TFunction } from "i18next";

import type {
  CardChange,
  CardContent,
  CardFabric,
  CardIssue,
  CardPhoto,
} from "@/domain/cardContent";
import type { Language } from "@/domain/fields";
import { createI18n } from "@/i18n/createI18n";
import { createFormatters, joinDetails, type Formatters } from "@/i18n/formatters";

export interface CardHeader {
  overline: string;
  title: string;
  details: string[];
}

/** A change, an issue, a fabric or a note. The parts that it does not have are empty. */
export interface CardEntry {
  title: string;
  detail: string;
  amount: string;
  body: string;
  /** Leaves a column for a marker pin. */
  isIndented: boolean;
  markerNumber: number | null;
}

export interface CardSection {
  title: string;
  entries: CardEntry[];
}

/** A card's content as text in the card's language. */
export interface CardDocument {
  language: Language;
  header: CardHeader;
  photos: CardPhoto[];
  sections: CardSection[];
}

export const EMPTY_ENTRY: CardEntry = {
  title: "",
  detail: "",
  amount: "",
  body: "",
  isIndented: false,
  markerNumber: null,
};

/** Translates into content.language, which is independent of the interface language. */
export function createCardDocument(content: CardContent): CardDocument {
  const { language, photos, changes, issues, notes } = content;
  const { t } = createI18n(language);
  const formatters = createFormatters(t, language);
  const formatChanges = (stageChanges: CardChange[]): CardEntry[] =>
    stageChanges.map((change) => formatChange(change, t, formatters));
  const formatIssues = (isOpen: boolean): CardEntry[] =>
    issues
      .filter((issue) => issue.isOpen === isOpen)
      .map((issue) => formatIssue(issue, t, formatters));

  const titles = t("cards.content.section", { returnObjects: true });
  const sections: CardSection[] = [
    { title: titles.tried, entries: formatChanges(changes.tried) },
    { title: titles.patternChanges, entries: content.patternNotes.flatMap(formatNote) },
    { title: titles.reverted, entries: formatChanges(changes.reverted) },
    { title: titles.untried, entries: formatChanges(changes.untried) },
    { title: titles.openIssues, entries: formatIssues(true) },
    { title: titles.closedIssues, entries: formatIssues(false) },
    {
      title: titles.fabrics,
      entries: content.fabrics.map((fabric) => formatFabric(fabric, t, formatters)),
    },
    { title: titles.fabricNotes, entries: content.fabricNotes.flatMap(formatNote) },
    { title: titles.fittingNotes, entries: formatNote(notes.fitting) },
    { title: titles.projectNotes, entries: formatNote(notes.project) },
  ];
  return {
    language,
    header: formatHeader(content, t, formatters),
    photos,
    sections: sections.filter((section) => section.entries.length > 0),
  };
}

function formatHeader(content: CardContent, t: TFunction, formatters: Formatters): CardHeader {
  const { projectName, wearerName, patternSource, sizeCut } = content;
  const garmentType = formatters.formatGarmentType(content.garmentType);
  const details = [
    wearerName && t("cards.content.wearer", { name: wearerName }),
    joinDetails([
      projectName && garmentType,
      sizeCut && t("vocabulary.size", { size: sizeCut }),
      t("vocabulary.round", { round: content.round }),
      formatters.formatDate(content.date),
    ]),
    patternSource && t("cards.content.pattern", { source: patternSource }),
  ];
  return {
    overline: t(`cards.content.overline.${content.audience}`),
    title: projectName || garmentType || t("cards.content.unnamedGarment"),
    details: details.filter((line) => line !== ""),
  };
}

function formatChange(change: CardChange, t: TFunction, formatters: Formatters): CardEntry {
  return {
    ...EMPTY_ENTRY,
    title: change.description,
    detail: formatters.formatPlacement(change),
    amount: formatChangeAmount(change, t, formatters),
  };
}

function formatChangeAmount(change: CardChange, t: TFunction, formatters: Formatters): string {
  const { isCancelled, isApproximate, direction, amount } = change;
  if (isCancelled) {
    return t(isApproximate ? "finalNotes.approximatelyCancelled" : "finalNotes.cancelled");
  }
  if (direction && amount === null) return t(`cards.content.directionOnly.${direction}`);
  return formatters.formatAmount(change);
}

function formatIssue(issue: CardIssue, t: TFunction, formatters: Formatters): CardEntry {
  const { title, markerNumber, details } = issue;
  const entry = { ...EMPTY_ENTRY, title, markerNumber, isIndented: true };
  if (!details) return entry;
  const { area, priority, status, followUpResult, description } = details;
  const detail = joinDetails([
    formatters.formatBodyArea(area),
    t("cards.content.priority", { priority: t(`vocabulary.priority.${priority}`) }),
    followUpResult && t(`vocabulary.followUpResult.${followUpResult}`),
    t(status === "solvedLater" ? "cards.content.solvedLater" : `vocabulary.issueStatus.${status}`),
  ]);
  return { ...entry, detail, body: collapseBlankLines(description) };
}

function formatFabric(fabric: CardFabric, t: TFunction, formatters: Formatters): CardEntry {
  const { name, fiber, weight, stretchPct, isUsedInRound } = fabric;
  const stretch = formatters.formatStretch(stretchPct);
  const usage = isUsedInRound && t("cards.content.usedInRound");
  return { ...EMPTY_ENTRY, title: name, detail: joinDetails([fiber, weight, stretch, usage]) };
}

function formatNote(note: string): CardEntry[] {
  const body = collapseBlankLines(note);
  return body === "" ? [] : [{ ...EMPTY_ENTRY, body }];
}

function collapseBlankLines(text: string): string {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trimEnd());
  return lines
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}
