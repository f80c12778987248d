import { strFromU8, unzipSync } from "fflate";

import { createBackup, createInstance } from "@test/appInstance";
import { listCacheFileNames } from "@test/cacheFiles";
import { buildFullProjects } from "@test/fullProject";

const projects = buildFullProjects(1);

it("omits kept originals and their names unless they are included", async () => {
  const instance = await createInstance(projects);

  const entries = unzipSync(await createBackup(instance, { includesOriginals: false }));

  expect(Object.keys(entries)).toEqual([
    "journal.json",
    "photos/photo-1.jpg",
    "photos/photo-1-thumbnail.jpg",
  ]);
  expect(JSON.parse(strFromU8(entries["journal.json"])).photos).toMatchObject([
    { originalFileUri: null, originalCrop: null },
  ]);
});

it("backs up the other files when a photo file is missing", async () => {
  const instance = await createInstance(projects);
  await instance.services.photoFiles.deleteFiles(["photo-1.jpg", "photo-1-thumbnail.jpg"]);

  const entries = unzipSync(await createBackup(instance));

  expect(Object.keys(entries)).toEqual(["journal.json", "photos/photo-1-original.jpg"]);
});

it("leaves only a ZIP named after the local date in the cache", async () => {
  const instance = await createInstance(projects);
  jest.spyOn(instance.services.clock, "now").mockReturnValue(new Date(2027, 0, 8, 23, 30));

  await createBackup(instance);

  expect(await listCacheFileNames(instance.services)).toEqual(["basteline-backup-2027-01-08.zip"]);
});

it("reads no photo into memory", async () => {
  const instance = await createInstance(projects);
  const { archive, fileSystem } = instance.services;
  jest
    .spyOn(archive, "createZip")
    .mockImplementation((_uri, zipUri) => fileSystem.writeFile(zipUri, ""));
  const readBytes = jest.spyOn(fileSystem, "readBytes");

  await createBackup(instance);

  expect(readBytes).not.toHaveBeenCalledWith(expect.stringContaining(".jpg"));
});

it("reports progress while it copies and while the ZIP grows", async () => {
  const instance = await createInstance(projects);
  const { archive, fileSystem } = instance.services;
  jest.spyOn(archive, "createZip").mockImplementation(async (directoryUri, zipUri) => {
    const jsonBytes = await fileSystem.getFileSize(`${directoryUri}journal.json`);
    await fileSystem.writeFile(zipUri, "x".repeat(jsonBytes / 2));
    await jest.advanceTimersByTimeAsync(250);
  });
  const onProgress = jest.fn();

  await createBackup(instance, { onProgress });

  const percents = onProgress.mock.calls.map(([progress]) => Math.round(progress * 100));
  expect(percents).toEqual([17, 33, 50, 75, 100]);
});

it("stops and leaves nothing in the cache when it is aborted", async () => {
  const instance = await createInstance(projects);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createBackup(instance, options)).rejects.toThrow("aborted after 1 files");

  expect(await listCacheFileNames(instance.services)).toEqual([]);
});

it("refuses to start without enough space", async () => {
  const instance = await createInstance(projects);
  jest.spyOn(instance.services.fileSystem, "getAvailableBytes").mockResolvedValue(1000);

  await expect(createBackup(instance)).rejects.toMatchObject({ code: "insufficientSpace" });
});
