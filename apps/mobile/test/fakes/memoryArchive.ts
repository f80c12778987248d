import { unzipSync, zipSync } from "fflate";

import type { Archive, ZipEntry } from "@/services/archive";
import type { FileSystem } from "@/services/fileSystem";

/** Real ZIP files on a FileSystem, used by the tests and the preview. */
export function createMemoryArchive(fileSystem: FileSystem): Archive {
  return {
    async createZip(directoryUri, zipUri, signal) {
      const files: Record<string, Uint8Array> = {};
      for (const { uri } of await fileSystem.listFilesRecursively(directoryUri))
        files[uri.slice(directoryUri.length)] = await fileSystem.readBytes(uri);
      if (signal.aborted) throw new Error(`creation of ${zipUri} was aborted`);
      await fileSystem.writeFile(zipUri, zipSync(files, { level: 0 }));
    },

    async listZipEntries(zipUri) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileSystem.readBytes(zipUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },

    async extractZip(zipUri, directoryUri, onProgress) {
      const entries = Object.entries(unzipSync(await fileSystem.readBytes(zipUri)));
      for (const [index, [path, bytes]] of entries.entries()) {
        if (!path.endsWith("/")) await fileSystem.writeFile(directoryUri + path, bytes);
        onProgress((index + 1) / entries.length);
      }
    },
  };
}
