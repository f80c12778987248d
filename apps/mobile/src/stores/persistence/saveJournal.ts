import { shallow } from "zustand/shallow";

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

/**
 * Writes the changed chunks under new keys, then the manifest, then removes the superseded keys.
 * A crash at any point leaves either `previous` or `journal` in storage.
 */
export async function saveJournal(
  storage: KeyValueStorage,
  previous: StoredJournal | null,
  journal: Journal
): Promise<StoredJournal> {
  const base: StoredJournal = previous ?? { journal: new Map(), chunks: [] };
  const chunks = planChunks(base, journal);
  const newChunks = chunks.filter((chunk) => !base.chunks.includes(chunk));
  const supersededChunks = base.chunks.filter((chunk) => !chunks.includes(chunk));

  // An empty manifest precedes the first chunk, so chunks without a manifest always mean damage.
  if (!previous) await writeManifest(storage, []);
  for (const chunk of newChunks)
    await storage.setItem(chunk.key, JSON.stringify([...chunk.records]));
  await writeManifest(storage, chunks);
  if (supersededChunks.length > 0) {
    await attemptCleanup(() => storage.multiRemove(supersededChunks.map((chunk) => chunk.key)));
  }
  return { journal, chunks };
}

function planChunks(previous: StoredJournal, journal: Journal): Chunk[] {
  const oldProjects = listDifferingProjects(previous.journal, journal);
  const newProjects = listDifferingProjects(journal, previous.journal);
  newProjects.forEach(assertValidProject);

  return ENTITY_TYPES.flatMap((entityType) => {
    const oldRecords = oldProjects.flatMap((records) => listRecords(records, entityType));
    const newRecords = newProjects.flatMap((records) => listRecords(records, entityType));
    const chunks = previous.chunks.filter((chunk) => chunk.entityType === entityType);
    const isUnchanged = shallow(oldRecords, newRecords);
    return isUnchanged ? chunks : replaceChunkRecords(entityType, chunks, oldRecords, newRecords);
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
