import { v4 as createUuid } from "uuid";

import type { EntityType, JournalRecord } from "@/domain/journal";

import { CHUNK_KEY_PREFIX } from "./storageKeys";

const TARGET_CHUNK_BYTES = 64 * 1024;
/** Android writes a value above about 2 MB and then cannot read it. */
const MAX_RECORD_BYTES = 1024 * 1024;

/** A part of one entity type's document, stored as a JSON array under its own key. */
export interface Chunk {
  key: string;
  entityType: EntityType;
  records: ReadonlySet<JournalRecord>;
}

/**
 * Returns one entity type's chunks with oldRecords removed and newRecords appended. Records keep
 * their order, and a chunk whose content is unchanged keeps its key.
 */
export function replaceChunkRecords(
  entityType: EntityType,
  chunks: readonly Chunk[],
  oldRecords: readonly JournalRecord[],
  newRecords: readonly JournalRecord[]
): Chunk[] {
  if (chunks.length === 0) return packChunks(entityType, newRecords);
  const removedRecords = new Set(oldRecords);
  return chunks.flatMap((chunk) => {
    const appendedRecords = chunk === chunks.at(-1) ? newRecords : [];
    const hasRemovedRecord = oldRecords.some((record) => chunk.records.has(record));
    if (!hasRemovedRecord && appendedRecords.length === 0) return chunk;
    const retainedRecords = [...chunk.records].filter((record) => !removedRecords.has(record));
    return packChunks(entityType, [...retainedRecords, ...appendedRecords]);
  });
}

function packChunks(entityType: EntityType, records: readonly JournalRecord[]): Chunk[] {
  const encoder = new TextEncoder();
  const groups: JournalRecord[][] = [];
  let groupBytes = 0;
  for (const record of records) {
    const recordBytes = encoder.encode(JSON.stringify(record)).length;
    if (recordBytes > MAX_RECORD_BYTES) {
      throw new Error(
        `record ${record.id} of ${recordBytes} bytes exceeds MAX_RECORD_BYTES ${MAX_RECORD_BYTES}`
      );
    }
    const group = groups.at(-1);
    if (group && groupBytes + recordBytes <= TARGET_CHUNK_BYTES) {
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
