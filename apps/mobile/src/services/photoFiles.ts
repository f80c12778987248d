import { v4 as createUuid } from "uuid";

import type { FileSystem } from "./fileSystem";

/** The photo directory. A file is never rewritten: an edit creates a file with a new name. */
export interface PhotoFiles {
  directoryUri: string;
  /** Returns a URI that an image view can load. */
  getImageUri: (fileName: string) => string;
  readFile: (fileName: string) => Promise<Uint8Array>;
  /** Writes a JPEG under a new name and returns that name. */
  createFile: (jpegBytes: Uint8Array) => Promise<string>;
  deleteFiles: (fileNames: readonly string[]) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}

export function createPhotoFiles(fileSystem: FileSystem): PhotoFiles {
  const directoryUri = `${fileSystem.documentDirectoryUri}photos/`;
  return {
    directoryUri,
    getImageUri: (fileName) => directoryUri + fileName,
    readFile: (fileName) => fileSystem.readBytes(directoryUri + fileName),
    async createFile(jpegBytes) {
      const fileName = `${createUuid()}.jpg`;
      await fileSystem.writeFile(directoryUri + fileName, jpegBytes);
      return fileName;
    },
    async deleteFiles(fileNames) {
      await Promise.all(
        fileNames.map((fileName) => fileSystem.deleteFile(directoryUri + fileName))
      );
    },
    async listFileNames() {
      const entries = await fileSystem.listDirectory(directoryUri);
      return entries.map((entry) => entry.name);
    },
  };
}
