import { sumAlterations, type AlterationSum } from "./alterationSum";
import { listShareableFabricNotes } from "./cardPrivacy";
import { listSelectedItems, type CardAudience, type CardSettings } from "./cardSettings";
import type { Language } from "./fields";
import { localizeGuideIssue } from "./fitGuide/guideIssue";
import { findFollowUpResult, listIssuesOpenAtFitting } from "./issueHistory";
import { isIssueUnresolved } from "./issues";
import type { ProjectRecords } from "./journal";
import { convertLength } from "./length";
import { findById } from "./recordList";
import type { Alteration } from "./schemas/alteration";
import type { FollowUpResult, Issue, IssueStatus } from "./schemas/issue";
import type { Marker, Photo } from "./schemas/photo";
import type { Fabric } from "./schemas/project";

/** The finest graduation of a sewist's ruler. */
const GRADUATIONS_PER_UNIT = { cm: 10, in: 16 };

export type CardPhoto = Pick<Photo, "id" | "fileUri" | "width" | "height" | "markers">;
export type CardChange = Omit<AlterationSum, "parts">;

export interface CardFabric extends Pick<Fabric, "name" | "fiber" | "weight" | "stretchPct"> {
  isUsedInRound: boolean;
}

interface CardIssueDetails extends Pick<Issue, "area" | "description" | "priority"> {
  status: IssueStatus | "solvedLater";
  followUpResult: FollowUpResult | null;
}

export interface CardIssue {
  title: string;
  /** Whether the card's round left the issue open. */
  isOpen: boolean;
  /** Null unless the issue's marker is on one of the card's photos. */
  markerNumber: number | null;
  details: CardIssueDetails | null;
}

/** Everything that a card reveals. Text that the audience must not see is empty. */
export interface CardContent {
  language: Language;
  audience: CardAudience;
  projectName: string;
  wearerName: string;
  garmentType: string;
  patternSource: string;
  sizeCut: string;
  round: number;
  date: string;
  photos: CardPhoto[];
  changes: Record<"tried" | "untried" | "reverted", CardChange[]>;
  issues: CardIssue[];
  fabrics: CardFabric[];
  fabricNotes: string[];
  patternNotes: string[];
  notes: Record<"fitting" | "project", string>;
}

/** Applies the selection and privacy rules. It copies named fields only, so a new field stays private. */
export function buildCardContent(records: ProjectRecords, settings: CardSettings): CardContent {
  const { project } = records;
  const { fittingId, language, audience, hideFabric, hidePrivate } = settings;
  const fitting = findById(records.fittings, fittingId);
  if (!fitting) throw new Error(`fittingId ${fittingId} does not exist in project ${project.id}`);

  const selection = listSelectedItems(records, settings);
  const photos = buildPhotos(selection.photos);
  const markers = photos.flatMap((photo) => photo.markers);
  const openIssues = listIssuesOpenAtFitting(records, fittingId);
  const fabrics = hideFabric ? [] : project.fabrics.filter((fabric) => !fabric.isPrivate);
  return {
    language,
    audience,
    projectName: audience === "community" ? "" : project.name,
    wearerName: audience === "customer" || audience === "personal" ? project.wearerName : "",
    garmentType: project.garmentType,
    patternSource: audience === "customer" ? "" : project.patternSource,
    sizeCut: audience === "customer" ? "" : project.sizeCut,
    round: fitting.round,
    date: fitting.date,
    photos,
    changes: buildChanges(selection.alterations, settings),
    issues: selection.issues.map((issue) =>
      buildIssue(issue, openIssues.includes(issue), markers, settings)
    ),
    fabrics: fabrics.map(({ id, name, fiber, weight, stretchPct }) => ({
      name,
      fiber,
      weight,
      stretchPct,
      isUsedInRound: id === fitting.fabricId,
    })),
    fabricNotes: hideFabric ? [] : listShareableFabricNotes(records, fitting),
    patternNotes: selection.patternNotes,
    notes: hidePrivate
      ? { fitting: "", project: "" }
      : { fitting: fitting.notes, project: project.notes },
  };
}

/** Renumbers the markers when two photos use the same number, so that an issue points at one pin. */
function buildPhotos(photos: readonly Photo[]): CardPhoto[] {
  const allMarkers = photos.flatMap((photo) => photo.markers);
  const hasUniqueNumbers = new Set(allMarkers.map(({ n }) => n)).size === allMarkers.length;
  return photos.map(({ id, fileUri, width, height, markers }) => ({
    id,
    fileUri,
    width,
    height,
    markers: hasUniqueNumbers
      ? markers
      : markers.map((marker) => ({ ...marker, n: allMarkers.indexOf(marker) + 1 })),
  }));
}

function buildIssue(
  issue: Issue,
  isOpen: boolean,
  markers: readonly Marker[],
  { fittingId, language, audience }: CardSettings
): CardIssue {
  const { title, area, description, priority, status } = localizeGuideIssue(issue, language);
  const details: CardIssueDetails = {
    area,
    description,
    priority,
    status: isOpen && !isIssueUnresolved(issue) ? "solvedLater" : status,
    followUpResult: isOpen ? findFollowUpResult(issue, fittingId) : null,
  };
  return {
    title,
    isOpen,
    markerNumber: findById(markers, issue.markerId)?.n ?? null,
    details: audience === "customer" ? null : details,
  };
}

function buildChanges(
  alterations: readonly Alteration[],
  settings: CardSettings
): CardContent["changes"] {
  type Stage = keyof CardContent["changes"];
  function getStage({ fittingId, revertedAtFittingId }: Alteration): Stage {
    if (revertedAtFittingId === settings.fittingId) return "reverted";
    return fittingId === settings.fittingId ? "untried" : "tried";
  }
  function sumStage(stage: Stage): CardChange[] {
    const sums = sumAlterations(alterations.filter((alteration) => getStage(alteration) === stage));
    return sums.map((sum) => buildChange(sum, settings));
  }
  return { tried: sumStage("tried"), untried: sumStage("untried"), reverted: sumStage("reverted") };
}

function buildChange(sum: AlterationSum, { audience, amountDisplay }: CardSettings): CardChange {
  const { description, area, bodySide, direction, amountBasis, isCancelled } = sum;
  const amount = convertAmount(sum, amountDisplay);
  const change = { description, area, bodySide, direction, amountBasis, isCancelled, ...amount };
  return audience === "customer" ? { ...change, amount: null, amountBasis: null } : change;
}

function convertAmount(
  { amount, amountUnit, isApproximate }: AlterationSum,
  amountDisplay: CardSettings["amountDisplay"]
): Pick<CardChange, "amount" | "amountUnit" | "isApproximate"> {
  const unit = amountDisplay === "inches" ? "in" : "cm";
  const needsConversion = amountDisplay === (amountUnit === "in" ? "metric" : "inches");
  if (amount === null || !needsConversion) return { amount, amountUnit, isApproximate };
  const graduations = convertLength(amount, amountUnit, unit) * GRADUATIONS_PER_UNIT[unit];
  const roundedGraduations = Math.max(1, Math.round(graduations));
  return {
    amount: roundedGraduations / GRADUATIONS_PER_UNIT[unit],
    amountUnit: unit,
    isApproximate: isApproximate || Number(graduations.toFixed(6)) !== roundedGraduations,
  };
}
