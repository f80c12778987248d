import { z } from "zod";

import { BackupError } from "./backupError";
import { timestampSchema } from "./fields";
import { findDuplicateId, findProjectCollision, listIntegrityErrors } from "./integrity";
import {
  FORMAT_VERSION,
  groupDocuments,
  MissingParentError,
  RECORD_SCHEMAS,
  type Journal,
  type JournalDocuments,
} from "./journal";
import { EXPORT_APP_NAME } from "./journalExport";

const headerSchema = z.object({ app: z.literal(EXPORT_APP_NAME), formatVersion: z.int().min(1) });

/** Parsing drops the derived fields of an issue, since its alterations hold the same facts. */
const exportSchema = z.object({
  exportedAt: timestampSchema,
  projects: z.array(RECORD_SCHEMAS.projects),
  fittings: z.array(RECORD_SCHEMAS.fittings),
  photos: z.array(RECORD_SCHEMAS.photos),
  issues: z.array(RECORD_SCHEMAS.issues),
  alterations: z.array(RECORD_SCHEMAS.alterations),
  reviews: z.array(RECORD_SCHEMAS.reviews),
  cards: z.array(RECORD_SCHEMAS.cards),
});

const FILE_NAME_PATH = /\.(fileUri|thumbnailUri|originalFileUri)$/;

export interface ParsedExport {
  exportedAt: string;
  journal: Journal;
}

/** Validates a whole JSON export. Throws a BackupError that names the first fault. */
export function parseExport(text: string): ParsedExport {
  const json = parseJsonObject(text);
  const header = headerSchema.safeParse(json);
  if (!header.success)
    throw new BackupError("notBackup", `JSON lacks app "${EXPORT_APP_NAME}" or a formatVersion`);
  if (header.data.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      "newerFormat",
      `formatVersion ${header.data.formatVersion} is newer than ${FORMAT_VERSION}`
    );
  }

  const content = exportSchema.safeParse(json);
  if (!content.success) throw convertSchemaError(content.error);
  const { exportedAt, ...documents } = content.data;
  const journal = groupImportedDocuments(documents);
  assertIntegrity(journal);
  return { exportedAt, journal };
}

function parseJsonObject(text: string): unknown {
  // trimStart also removes a byte order mark.
  const json = text.trimStart();
  if (json !== "" && !json.startsWith("{"))
    throw new BackupError("notBackup", "content is not a JSON object in UTF-8");
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new BackupError("damaged", String(cause), { cause });
  }
}

function convertSchemaError({ issues: [issue] }: z.ZodError): BackupError {
  const path = issue?.path.join(".") ?? "";
  const isUnsafeName = issue?.code === "invalid_format" && FILE_NAME_PATH.test(path);
  return new BackupError(
    isUnsafeName ? "unsafeFileName" : "invalidRecord",
    `${path}: ${issue?.message}`
  );
}

function groupImportedDocuments(documents: JournalDocuments): Journal {
  const duplicateId = findDuplicateId(documents);
  if (duplicateId) throw new BackupError("duplicateId", `${duplicateId} is not unique`);
  try {
    return groupDocuments(documents);
  } catch (error) {
    if (error instanceof MissingParentError)
      throw new BackupError("brokenReference", error.message);
    throw error;
  }
}

function assertIntegrity(journal: Journal): void {
  const projects = [...journal.values()];
  const [integrityError] = projects.flatMap(listIntegrityErrors);
  if (integrityError) throw new BackupError("brokenReference", integrityError);
  const collision = findProjectCollision(projects);
  if (collision) throw new BackupError("duplicateId", `${collision} is in two projects`);
}
