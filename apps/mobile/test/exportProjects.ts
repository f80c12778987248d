import { createJournal, type ProjectRecords } from "@/domain/journal";
import { serializeExport } from "@/domain/journalExport";

import { NOW } from "./builders";

/** Returns the JSON export of a journal that holds `projects`. */
export function exportProjects(projects: ProjectRecords[]): string {
  return serializeExport(createJournal(projects), NOW);
}
