import type { DirectoryEntry, FileSystem } from "@/services/fileSystem";

/** Receives each changed file, or null for a deleted one, before the change takes effect. */
type FileChangeListener = (uri: string, content: Blob | null) => Promise<void>;

/** A FileSystem on a map from URI to content, used by the tests and the preview. */
export function createMemoryFileSystem(
  files = new Map<string, Blob>(),
  onChange?: FileChangeListener
): FileSystem & { files: Map<string, Blob> } {
  function getContent(uri: string): Blob {
    const content = files.get(uri);
    if (!content) throw new Error(`file ${uri} does not exist`);
    return content;
  }

  async function setContent(uri: string, content: Blob | null): Promise<void> {
    await onChange?.(uri, content);
    if (content) files.set(uri, content);
    else files.delete(uri);
  }

  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  return {
    files,
    documentDirectoryUri: "file:///documents/",
    cacheDirectoryUri: "file:///cache/",
    readBytes: async (uri) => new Uint8Array(await getContent(uri).arrayBuffer()),
    readLeadingBytes: async (uri, byteCount) =>
      new Uint8Array(await getContent(uri).slice(0, byteCount).arrayBuffer()),
    readText: async (uri) => getContent(uri).text(),
    writeFile: (uri, content) => setContent(uri, new Blob([content.slice()])),
    copyFile: async (sourceUri, destinationUri) =>
      setContent(destinationUri, getContent(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      if (files.has(destinationUri)) throw new Error(`file ${destinationUri} already exists`);
      await setContent(destinationUri, getContent(sourceUri));
      await setContent(sourceUri, null);
    },
    getFileSize: async (uri) => files.get(uri)?.size ?? null,
    deleteFile: (uri) => setContent(uri, null),
    async listDirectory(directoryUri) {
      const entries = new Map<string, DirectoryEntry>();
      for (const uri of listUris(directoryUri)) {
        const [name = "", ...descendants] = uri.slice(directoryUri.length).split("/");
        entries.set(name, { name, isDirectory: descendants.length > 0 });
      }
      return [...entries.values()];
    },
    listFilesRecursively: async (directoryUri) =>
      listUris(directoryUri).map((uri) => ({ uri, name: uri.slice(uri.lastIndexOf("/") + 1) })),
    async deleteDirectory(directoryUri) {
      await Promise.all(listUris(directoryUri).map((uri) => setContent(uri, null)));
    },
    clearLibraryCaches: async () => {},
    getAvailableBytes: async () => Number.MAX_SAFE_INTEGER,
    createFormPart: getContent,
  };
}
