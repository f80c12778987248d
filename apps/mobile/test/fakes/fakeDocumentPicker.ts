import { getCacheDirectoryUri } from "@/services/cacheDirectories";
import type { DocumentPicker } from "@/services/documentPicker";
import type { FileSystem } from "@/services/fileSystem";

/** Picks a file with `content`, or is cancelled while that is null. */
export function createFakeDocumentPicker(fileSystem: FileSystem) {
  const picker: DocumentPicker & { content: Uint8Array | string | null } = {
    content: null,
    async pickDocument() {
      if (picker.content === null) return null;
      const uri = `${getCacheDirectoryUri(fileSystem, "DocumentPicker")}document`;
      await fileSystem.writeFile(uri, picker.content);
      return uri;
    },
  };
  return picker;
}
