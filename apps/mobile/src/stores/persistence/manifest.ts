import { z } from "zod";

import { ENTITY_TYPES, FORMAT_VERSION } from "@/domain/journal";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import type { Chunk } from "./chunks";
import { MANIFEST_KEY } from "./storageKeys";

/**
 * AsyncStorage on iOS replaces a value atomically only while it stays above 1,024 characters. When
 * a value shrinks below that, the old file is deleted before the new value is written.
 */
const MIN_MANIFEST_LENGTH = 1025;

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const manifestSchema = versionSchema.extend({
  chunks: z.array(z.object({ key: z.string(), entityType: z.enum(ENTITY_TYPES) })),
});
type Manifest = z.infer<typeof manifestSchema>;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion ${formatVersion} is newer than FORMAT_VERSION ${FORMAT_VERSION}`);
  }
}

/** Returns null if no journal has been saved. */
export async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  const json = await storage.getItem(MANIFEST_KEY);
  if (json === null) return null;
  const document: unknown = JSON.parse(json);
  const { formatVersion } = versionSchema.parse(document);
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return manifestSchema.parse(document);
}

/** This single write commits a save. */
export function writeManifest(storage: KeyValueStorage, chunks: readonly Chunk[]): Promise<void> {
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    chunks: chunks.map(({ key, entityType }) => ({ key, entityType })),
  };
  return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest).padEnd(MIN_MANIFEST_LENGTH));
}
