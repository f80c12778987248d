import { listIntegrityErrors } from "@/domain/integrity";
import {
  ENTITY_TYPES,
  listDifferingProjects,
  listRecords,
  RECORD_SCHEMAS,
  type Journal,
  type ProjectRecords,
} from "@/domain/journal";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { replaceChunkRecords, type Chunk } from "./chunks";
import { attemptCleanup } from "./cleanup";
import type { StoredJournal } from "./loadJournal";
import { writeManifest } from "./manifest";

const EMPTY_STORED_JOURNAL: StoredJournal = { journal: new Map(), chunks: [] };

/**
 * Writes the changed chunks under new keys, then the manifest, then removes the superseded keys.
 * A crash at any point leaves either `previous` or `journal` in storage.
 */
export async function saveJournal(
  storage: KeyValueStorage,
  previous: StoredJournal | null,
  journal: Journal
): Promise<StoredJournal> {
  const base = previous ?? EMPTY_STORED_JOURNAL;
  const chunks = planChunks(base, journal);

  // An empty manifest precedes the first chunk, so chunks without a manifest always mean damage.
  if (!previous) await writeManifest(storage, []);
  await writeChunks(storage, subtractChunks(chunks, base.chunks));
  try {
    await writeManifest(storage, chunks);
  } catch (error) {
    // iOS caches a value that it failed to write, and would return it to the next load.
    await Promise.allSettled([writeManifest(storage, base.chunks)]);
    throw error;
  }
  await removeChunks(storage, subtractChunks(base.chunks, chunks));
  return { journal, chunks };
}

/** Saves `journal` over an unreadable one, whose chunks the next load removes. */
export async function overwriteJournal(storage: KeyValueStorage, journal: Journal): Promise<void> {
  const chunks = planChunks(EMPTY_STORED_JOURNAL, journal);
  await writeChunks(storage, chunks);
  await writeManifest(storage, chunks);
}

async function writeChunks(storage: KeyValueStorage, chunks: readonly Chunk[]): Promise<void> {
  try {
    for (const chunk of chunks)
      await storage.setItem(chunk.key, JSON.stringify([...chunk.records]));
  } catch (error) {
    // On a full disk, the chunks already written would make every later save fail too.
    await removeChunks(storage, chunks);
    throw error;
  }
}

async function removeChunks(storage: KeyValueStorage, chunks: readonly Chunk[]): Promise<void> {
  if (chunks.length > 0)
    await attemptCleanup(() => storage.multiRemove(chunks.map((chunk) => chunk.key)));
}

function subtractChunks(chunks: readonly Chunk[], otherChunks: readonly Chunk[]): Chunk[] {
  const excludedChunks = new Set(otherChunks);
  return chunks.filter((chunk) => !excludedChunks.has(chunk));
}

function planChunks(previous: StoredJournal, journal: Journal): Chunk[] {
  const oldProjects = listDifferingProjects(previous.journal, journal);
  const newProjects = listDifferingProjects(journal, previous.journal);
  newProjects.forEach(assertValidProject);

  return ENTITY_TYPES.flatMap((entityType) => {
    const oldRecords = oldProjects.flatMap((records) => listRecords(records, entityType));
    const newRecords = newProjects.flatMap((records) => listRecords(records, entityType));
    const chunks = previous.chunks.filter((chunk) => chunk.entityType === entityType);
    return replaceChunkRecords(entityType, chunks, oldRecords, newRecords);
  });
}

/** An invalid record must fail this save; once stored, it would fail every later load. */
function assertValidProject(records: ProjectRecords): void {
  for (const entityType of ENTITY_TYPES) {
    for (const record of listRecords(records, entityType)) RECORD_SCHEMAS[entityType].parse(record);
  }
  const errors = listIntegrityErrors(records);
  if (errors.length > 0)
    throw new Error(`project ${records.project.id} is inconsistent: ${errors.join("; ")}`);
}
