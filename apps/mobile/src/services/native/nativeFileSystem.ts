import { Directory, File, Paths } from "expo-file-system";

import type { FileSystem } from "../fileSystem";

export function createNativeFileSystem(): FileSystem {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    readBytes: async (uri) => new File(uri).bytes(),
    writeFile: async (uri, content) => createParentDirectory(new File(uri)).write(content),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(createParentDirectory(new File(destinationUri))),
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    deleteFile: async (uri) => deleteIfExists(new File(uri)),
    async listDirectory(uri) {
      const directory = new Directory(uri);
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => ({
        name: entry.name,
        isDirectory: entry instanceof Directory,
      }));
    },
    deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),
    getAvailableBytes: async () => Paths.availableDiskSpace,
    createFormPart: (uri) => new File(uri),
  };
}

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
