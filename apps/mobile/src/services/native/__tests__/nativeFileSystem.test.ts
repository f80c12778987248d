import { Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

import { createMemoryFileSystem } from "@test/fakes/memoryFileSystem";

import { createNativeFileSystem } from "../nativeFileSystem";

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

// The native adapter runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
  ["native adapter", createNativeFileSystem()],
  ["fake", createMemoryFileSystem()],
])("the %s", (_name, fileSystem) => {
  const rootUri = `${fileSystem.documentDirectoryUri}test/`;
  const fileUri = `${rootUri}a/b/file.txt`;

  beforeEach(async () => {
    await fileSystem.deleteDirectory(rootUri);
    await fileSystem.writeFile(fileUri, "PK省");
  });

  it("replaces the content of a file", async () => {
    await fileSystem.writeFile(fileUri, new Uint8Array([1]));

    expect([...(await fileSystem.readBytes(fileUri))]).toEqual([1]);
  });

  it.each([
    [2, 2],
    [9, 5],
  ])("returns for %i leading bytes %i of them", async (byteCount, expectedCount) => {
    expect(await fileSystem.readLeadingBytes(fileUri, byteCount)).toHaveLength(expectedCount);
  });

  it.each([
    ["copyFile", 5],
    ["moveFile", null],
  ])("creates the parent directories in %s", async (method, expectedSourceSize) => {
    await fileSystem[method](fileUri, `${rootUri}c/d/other.txt`);

    expect(await fileSystem.readText(`${rootUri}c/d/other.txt`)).toBe("PK省");
    expect(await fileSystem.getFileSize(fileUri)).toBe(expectedSourceSize);
  });

  it("lists the direct entries of a directory", async () => {
    expect(await fileSystem.listDirectory(rootUri)).toEqual([{ name: "a", isDirectory: true }]);
  });

  it("lists files at every depth", async () => {
    expect(await fileSystem.listFilesRecursively(rootUri)).toEqual([
      { name: "file.txt", uri: fileUri },
    ]);
  });

  it("treats a deleted directory as empty", async () => {
    await fileSystem.deleteDirectory(rootUri);

    expect(await fileSystem.listDirectory(rootUri)).toEqual([]);
  });

  it("ignores the deletion of a missing file", async () => {
    await expect(fileSystem.deleteFile(`${rootUri}missing.txt`)).resolves.toBeUndefined();
  });
});

describe("clearLibraryCaches", () => {
  const fileSystem = createNativeFileSystem();

  it("clears both caches of expo-image", async () => {
    await fileSystem.clearLibraryCaches();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it("deletes view captures and picked documents, and no other temporary file", async () => {
    const { directoryUri, paths } = Platform.select({
      ios: {
        directoryUri: `${Paths.join(Paths.document.parentDirectory, "tmp")}/`,
        paths: ["ReactNative/1.png", "app.basteline-Inbox/backup.zip"],
      },
      android: { directoryUri: Paths.cache.uri, paths: ["ReactNative-snapshot-image1.png"] },
    });
    for (const path of [...paths, "font.ttf"]) await fileSystem.writeFile(directoryUri + path, "");

    await fileSystem.clearLibraryCaches();

    expect(await fileSystem.listFilesRecursively(directoryUri)).toMatchObject([
      { name: "font.ttf" },
    ]);
  });
});
