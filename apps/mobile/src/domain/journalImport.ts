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

const appSchema = z.object({ app: z.literal(EXPORT_APP_NAME) });
const versionSchema = z.object({ formatVersion: z.int().min(1) });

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

const offsetTimestampSchema = z.iso.datetime({ offset: true });

const TIMESTAMP_KEYS = ["exportedAt", "createdAt", "updatedAt"];
const FILE_NAME_PATH = /\.(fileUri|thumbnailUri|originalFileUri)$/;

export interface ParsedExport {
  exportedAt: string;
  journal: Journal;
}

/** Validates a whole JSON export. Throws a BackupError that names the first fault. */
export function parseExport(text: string): ParsedExport {
  const json = parseJsonObject(text);
  if (!appSchema.safeParse(json).success)
    throw new BackupError("notBackup", `JSON field app is not "${EXPORT_APP_NAME}"`);
  const { formatVersion } = parseFields(versionSchema, json);
  if (formatVersion > FORMAT_VERSION)
    throw new BackupError(
      "newerFormat",
      `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`
    );

  const { exportedAt, ...documents } = parseFields(exportSchema, json);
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
    return JSON.parse(json, normalizeTimestamp);
  } catch (cause) {
    throw new BackupError("damaged", String(cause), { cause });
  }
}

/** Scripts rewrite timestamps with a UTC offset, but the journal sorts them as UTC strings. */
function normalizeTimestamp(key: string, value: unknown): unknown {
  if (typeof value !== "string" || !TIMESTAMP_KEYS.includes(key)) return value;
  const timestamp = offsetTimestampSchema.safeParse(value.replace(" ", "T"));
  return timestamp.success ? new Date(timestamp.data).toISOString() : value;
}

function parseFields<Fields>(schema: z.ZodType<Fields>, json: unknown): Fields {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue?.path.join(".") ?? "";
  const isUnsafeName = issue?.code === "invalid_format" && FILE_NAME_PATH.test(path);
  throw new BackupError(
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
