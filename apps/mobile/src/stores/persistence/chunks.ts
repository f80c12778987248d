import { v4 as createUuid } from "uuid";

import type { EntityType, JournalRecord } from "@/domain/journal";

import { CHUNK_KEY_PREFIX } from "./storageKeys";

const TARGET_CHUNK_BYTES = 64 * 1024;
/** The slack above the target keeps each small edit of a full chunk from splitting off a tiny one. */
const SPLIT_THRESHOLD_BYTES = 96 * 1024;
/** Android writes a value above about 2 MB and then cannot read it. */
const MAX_RECORD_BYTES = 1024 * 1024;

/** A part of one entity type's document, stored as a JSON array under its own key. */
export interface Chunk {
  key: string;
  entityType: EntityType;
  records: ReadonlySet<JournalRecord>;
}

/**
 * Returns one entity type's chunks with oldRecords replaced by newRecords, which keep their order.
 * A chunk whose content is unchanged keeps its key.
 */
export function replaceChunkRecords(
  entityType: EntityType,
  chunks: readonly Chunk[],
  oldRecords: readonly JournalRecord[],
  newRecords: readonly JournalRecord[]
): Chunk[] {
  if (chunks.length === 0) return packChunks(entityType, newRecords);
  const { replacements, appendedRecords } = diffRecords(oldRecords, newRecords);
  const replacedRecords = [...replacements.keys()];
  return chunks.flatMap((chunk) => {
    const addedRecords = chunk === chunks.at(-1) ? appendedRecords : [];
    const hasReplacedRecord = replacedRecords.some((record) => chunk.records.has(record));
    if (!hasReplacedRecord && addedRecords.length === 0) return chunk;
    const records = [...chunk.records].flatMap((record) => replacements.get(record) ?? record);
    return packChunks(entityType, [...records, ...addedRecords]);
  });
}

interface RecordDiff {
  /** What takes the position of a stored record: its edited version, or nothing. */
  replacements: Map<JournalRecord, JournalRecord[]>;
  appendedRecords: JournalRecord[];
}

/** An edited record keeps its position. A record that changed position is removed and appended. */
function diffRecords(
  oldRecords: readonly JournalRecord[],
  newRecords: readonly JournalRecord[]
): RecordDiff {
  const replacements = new Map<JournalRecord, JournalRecord[]>();
  let matchCount = 0;
  for (const oldRecord of oldRecords) {
    const newRecord = newRecords[matchCount];
    if (newRecord?.id === oldRecord.id) {
      matchCount += 1;
      if (newRecord !== oldRecord) replacements.set(oldRecord, [newRecord]);
    } else {
      replacements.set(oldRecord, []);
    }
  }
  return { replacements, appendedRecords: newRecords.slice(matchCount) };
}

function packChunks(entityType: EntityType, records: readonly JournalRecord[]): Chunk[] {
  const entries = records.map((record) => ({ record, recordBytes: measureRecord(record) }));
  const totalBytes = entries.reduce((sum, entry) => sum + entry.recordBytes, 0);
  const maxGroupBytes = totalBytes > SPLIT_THRESHOLD_BYTES ? TARGET_CHUNK_BYTES : totalBytes;
  const groups: JournalRecord[][] = [];
  let groupBytes = 0;
  for (const { record, recordBytes } of entries) {
    const group = groups.at(-1);
    if (group && groupBytes + recordBytes <= maxGroupBytes) {
      group.push(record);
      groupBytes += recordBytes;
    } else {
      groups.push([record]);
      groupBytes = recordBytes;
    }
  }
  return groups.map((group) => ({
    key: `${CHUNK_KEY_PREFIX}${entityType}/${createUuid()}`,
    entityType,
    records: new Set(group),
  }));
}

function measureRecord(record: JournalRecord): number {
  const recordBytes = new TextEncoder().encode(JSON.stringify(record)).length;
  if (recordBytes > MAX_RECORD_BYTES) {
    throw new Error(
      `record ${record.id} of ${recordBytes} bytes exceeds MAX_RECORD_BYTES ${MAX_RECORD_BYTES}`
    );
  }
  return recordBytes;
}
