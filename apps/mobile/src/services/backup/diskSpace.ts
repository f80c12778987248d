import { InsufficientSpaceError } from "@/domain/backupError";

import type { FileSystem } from "../fileSystem";

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Covers file system overhead and keeps room for the journal's next saves. */
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const availableBytes = await fileSystem.getAvailableBytes();
  if (requiredBytes > availableBytes)
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
}

export async function sumFileSizes(
  fileSystem: FileSystem,
  uris: readonly string[]
): Promise<number> {
  let totalBytes = 0;
  for (const uri of uris) totalBytes += (await fileSystem.getFileSize(uri)) ?? 0;
  return totalBytes;
}
