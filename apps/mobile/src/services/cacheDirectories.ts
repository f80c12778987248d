import type { FileSystem } from "./fileSystem";

/** Every cache directory that can hold the user's data. */
export const CACHE_DIRECTORY_NAMES = [
  "ImagePicker",
  "ImageManipulator",
  "DocumentPicker",
  "uploads",
  "cards",
  "exports",
  "restore",
] as const;

export function getCacheDirectoryUri(
  fileSystem: FileSystem,
  name: (typeof CACHE_DIRECTORY_NAMES)[number]
): string {
  return `${fileSystem.cacheDirectoryUri}${name}/`;
}

export async function clearCaches(fileSystem: FileSystem): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES)
    await fileSystem.deleteDirectory(getCacheDirectoryUri(fileSystem, name));
  await fileSystem.clearLibraryCaches();
}
