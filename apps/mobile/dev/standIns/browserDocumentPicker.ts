import { getCacheDirectoryUri } from "@/services/cacheDirectories";
import type { DocumentPicker } from "@/services/documentPicker";
import type { FileSystem } from "@/services/fileSystem";

import { chooseFiles } from "./chooseFiles";

export function createBrowserDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({ accept: "", multiple: false });
      if (!file) return null;
      const uri = getCacheDirectoryUri(fileSystem, "DocumentPicker") + crypto.randomUUID();
      await fileSystem.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
      return uri;
    },
  };
}
