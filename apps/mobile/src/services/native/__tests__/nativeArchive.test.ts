import { DeviceEventEmitter, NativeModules } from "react-native";

import { nativeArchive } from "../nativeArchive";

// The library's JavaScript runs unchanged on top of this native module.
const nativeModule = {
  zipFolder: jest.fn(),
  listContents: jest.fn(),
  unzip: jest.fn(),
  cancel: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

function emitProgress(progress) {
  DeviceEventEmitter.emit("zipArchiveProgressEvent", { progress, filePath: "" });
}

it("zips a directory without compression, given as decoded paths", async () => {
  const { signal } = new AbortController();

  await nativeArchive.createZip("file:///a%20b/staging/", "file:///a%20b/backup.zip", signal);

  expect(nativeModule.zipFolder).toHaveBeenCalledWith("/a b/staging/", "/a b/backup.zip", 0);
});

it("cancels the native work when the signal aborts", async () => {
  const controller = new AbortController();
  nativeModule.zipFolder.mockImplementationOnce(() => new Promise(() => controller.abort()));

  const result = nativeArchive.createZip("file:///staging/", "file:///a.zip", controller.signal);

  await expect(result).rejects.toMatchObject({ code: "ERR_CANCELLED" });
  expect(nativeModule.cancel).toHaveBeenCalled();
});

it("lists the entries of an archive", async () => {
  const entry = { path: "journal.json", size: 9, isEncrypted: false };
  nativeModule.listContents.mockResolvedValue([
    { ...entry, compressedSize: 5, isDirectory: false },
  ]);

  expect(await nativeArchive.listZipEntries("file:///a.zip")).toMatchObject([entry]);
});

it("reports progress until an extraction fails", async () => {
  const onProgress = jest.fn();
  nativeModule.unzip.mockImplementation(async () => {
    emitProgress(0.5);
    throw new Error("failed to read zip entry");
  });

  await expect(
    nativeArchive.extractZip("file:///a.zip", "file:///out/", onProgress)
  ).rejects.toThrow();
  emitProgress(1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
