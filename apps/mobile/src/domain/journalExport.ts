import { createJournal, FORMAT_VERSION, type Journal, type JournalDocuments } from "./journal";
import { convertLength } from "./length";
import { discardOriginal } from "./photoEdit";
import type { Alteration } from "./schemas/alteration";
import type { Issue } from "./schemas/issue";

/** The value of `app` that distinguishes an export from another app's JSON. */
export const EXPORT_APP_NAME = "basteline";

/** Enough digits for any typed length, and few enough to drop floating-point error. */
const AMOUNT_PRECISION = 12;

interface ActualChange {
  actualChange: string;
  amount: number | null;
  amountUnit: "mm" | "in";
}

interface JournalExport extends JournalDocuments {
  app: typeof EXPORT_APP_NAME;
  formatVersion: number;
  exportedAt: string;
  issues: (Issue & ActualChange)[];
}

export function serializeExport(journal: Journal, exportedAt: string): string {
  const projects = [...journal.values()];
  const journalExport: JournalExport = {
    app: EXPORT_APP_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    projects: projects.map((records) => records.project),
    fittings: projects.flatMap((records) => records.fittings),
    photos: projects.flatMap((records) => records.photos),
    issues: projects.flatMap(({ issues, alterations }) =>
      issues.map((issue) => ({ ...issue, ...deriveActualChange(issue, alterations) }))
    ),
    alterations: projects.flatMap((records) => records.alterations),
    reviews: projects.flatMap((records) => records.reviews),
    cards: projects.flatMap((records) => records.cards),
  };
  return JSON.stringify(journalExport, null, 2);
}

function deriveActualChange(issue: Issue, projectAlterations: readonly Alteration[]): ActualChange {
  const alterations = projectAlterations.filter(
    ({ issueId, revertedAtFittingId }) => issueId === issue.id && revertedAtFittingId === null
  );
  const actualChange = alterations.map((alteration) => alteration.description).join("; ");
  const [alteration] = alterations;
  if (!alteration || alterations.length > 1 || alteration.amount === null)
    return { actualChange, amount: null, amountUnit: "mm" };

  const amountUnit = alteration.amountUnit === "in" ? "in" : "mm";
  const amount = convertLength(alteration.amount, alteration.amountUnit, amountUnit);
  return { actualChange, amount: Number(amount.toPrecision(AMOUNT_PRECISION)), amountUnit };
}

/** Returns the journal as if no original photo had been kept. */
export function omitOriginals(journal: Journal): Journal {
  return createJournal(
    [...journal.values()].map((records) => ({
      ...records,
      photos: records.photos.map(discardOriginal),
    }))
  );
}
