import { z } from "zod";

import {
  ENTITY_TYPES,
  groupDocuments,
  RECORD_SCHEMAS,
  type Journal,
  type JournalDocuments,
} from "@/domain/journal";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import type { Chunk } from "./chunks";
import { attemptCleanup } from "./cleanup";
import { readManifest } from "./manifest";
import { CHUNK_KEY_PREFIX } from "./storageKeys";

/** A journal together with the chunks that hold it in storage. */
export interface StoredJournal {
  journal: Journal;
  chunks: readonly Chunk[];
}

/** Returns null if no journal has been saved. Throws, and changes nothing, if one is unreadable. */
export async function loadJournal(storage: KeyValueStorage): Promise<StoredJournal | null> {
  const manifest = await readManifest(storage);
  const storedChunkKeys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(CHUNK_KEY_PREFIX)
  );
  if (!manifest) {
    if (storedChunkKeys.length > 0)
      throw new Error(`manifest is missing for ${storedChunkKeys.length} stored chunks`);
    return null;
  }

  const jsonByKey = new Map(await storage.multiGet(manifest.chunks.map((chunk) => chunk.key)));
  const chunks = manifest.chunks.map(({ key, entityType }): Chunk => {
    const json = jsonByKey.get(key);
    if (!json) throw new Error(`chunk ${key} is missing`);
    const records = z.array(RECORD_SCHEMAS[entityType]).parse(JSON.parse(json));
    return { key, entityType, records: new Set(records) };
  });
  const journal = groupDocuments(joinChunks(chunks));

  const unreferencedKeys = storedChunkKeys.filter((key) => !jsonByKey.has(key));
  if (unreferencedKeys.length > 0)
    await attemptCleanup(() => storage.multiRemove(unreferencedKeys));
  return { journal, chunks };
}

function joinChunks(chunks: readonly Chunk[]): JournalDocuments {
  const entries = ENTITY_TYPES.map((entityType) => [
    entityType,
    chunks
      .filter((chunk) => chunk.entityType === entityType)
      .flatMap((chunk) => [...chunk.records]),
  ]);
  // Each chunk was parsed with the schema of its entityType.
  return Object.fromEntries(entries) as JournalDocuments;
}
