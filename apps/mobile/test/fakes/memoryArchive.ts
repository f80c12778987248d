import { unzipSync } from "fflate";

import type { Archive } from "@/services/archive";
import type { FileSystem } from "@/services/fileSystem";

/** Real ZIP files on a FileSystem, used by the tests and the preview. */
export function createMemoryArchive(fileSystem: FileSystem): Archive {
  return {
    async extractZip(zipUri, directoryUri) {
      const entries = unzipSync(await fileSystem.readBytes(zipUri));
      for (const [path, bytes] of Object.entries(entries))
        await fileSystem.writeFile(directoryUri + path, bytes);
    },
  };
}
