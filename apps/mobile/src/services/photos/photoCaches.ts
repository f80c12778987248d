import { CACHE_DIRECTORY_NAMES, getCacheDirectoryUri } from "../cacheDirectories";
import type { FileSystem } from "../fileSystem";

/** Deletes the unmasked copies that expo-image-picker and expo-image-manipulator leave. */
export async function clearImportCache(fileSystem: FileSystem): Promise<void> {
  await fileSystem.deleteDirectory(getCacheDirectoryUri(fileSystem, "ImagePicker"));
  await fileSystem.deleteDirectory(getCacheDirectoryUri(fileSystem, "ImageManipulator"));
}

/**
 * Deletes every cached file that can show a photo as it was before an edit, such as a shared card
 * or backup. A request in flight still reads its uploads, and deletes them when it ends.
 */
export async function clearPhotoCopies(fileSystem: FileSystem): Promise<void> {
  await Promise.all(
    CACHE_DIRECTORY_NAMES.filter((name) => name !== "uploads").map((name) =>
      fileSystem.deleteDirectory(getCacheDirectoryUri(fileSystem, name))
    )
  );
}
