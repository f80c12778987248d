import { CACHE_DIRECTORY_NAMES, getCacheDirectoryUri } from "@/services/cacheDirectories";

import type { FakeServices } from "./createFakeServices";

/** Writes one file into every cache directory. */
export async function writeCacheFiles({ fileSystem }: FakeServices): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES)
    await fileSystem.writeFile(`${getCacheDirectoryUri(fileSystem, name)}file`, "content");
}

export async function listCacheFileNames({ fileSystem }: FakeServices): Promise<string[]> {
  const files = await fileSystem.listFilesRecursively(fileSystem.cacheDirectoryUri);
  return files.map((file) => file.name);
}
