import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

import type { FileSystem } from "../fileSystem";

/** The captures of react-native-view-shot, and the copies that the iOS document picker makes. */
const LIBRARY_ENTRY_NAME = /^ReactNative($|-snapshot-image)|-Inbox$/;

export function createNativeFileSystem(): FileSystem {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    readBytes: async (uri) => new File(uri).bytes(),
    async readLeadingBytes(uri, byteCount) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    readText: async (uri) => new File(uri).text(),
    writeFile: async (uri, content) => createParentDirectory(new File(uri)).write(content),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(createParentDirectory(new File(destinationUri))),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(createParentDirectory(new File(destinationUri))),
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    deleteFile: async (uri) => deleteIfExists(new File(uri)),
    listDirectory: async (uri) =>
      listEntries(new Directory(uri)).map((entry) => ({
        name: entry.name,
        isDirectory: entry instanceof Directory,
      })),
    listFilesRecursively: async (directoryUri) =>
      listFiles(new Directory(directoryUri)).map(({ name, uri }) => ({ name, uri })),
    deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),
    clearLibraryCaches,
    getAvailableBytes: async () => Paths.availableDiskSpace,
    createFormPart: (uri) => new File(uri),
  };
}

async function clearLibraryCaches(): Promise<void> {
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
  const temporaryDirectory =
    Platform.OS === "ios" ? new Directory(Paths.document.parentDirectory, "tmp") : Paths.cache;
  // Directories stay, because React Native creates its own only once per process.
  listEntries(temporaryDirectory)
    .filter((entry) => LIBRARY_ENTRY_NAME.test(entry.name))
    .flatMap(listFiles)
    .forEach(deleteIfExists);
}

function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

function listFiles(entry: File | Directory): File[] {
  return entry instanceof Directory ? listEntries(entry).flatMap(listFiles) : [entry];
}

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
