import { listJournalPhotos, type Journal } from "@/domain/journal";
import { omitOriginals, serializeExport } from "@/domain/journalExport";
import { listPhotoFileNames } from "@/domain/schemas/photo";

import type { ProgressListener } from "../archive";
import { getCacheDirectoryUri } from "../cacheDirectories";
import type { DeviceServices } from "../DeviceServices";
import { JOURNAL_FILE_NAME, PHOTO_DIRECTORY_PATH } from "./backupLayout";
import { assertFreeSpace, sumFileSizes } from "./diskSpace";
import { deleteExports, prepareExportUri } from "./exportFiles";

/** The part of the progress that copying takes. Zipping takes the rest. */
const COPY_PROGRESS_SHARE = 0.5;
const PROGRESS_INTERVAL_MS = 250;

export interface BackupOptions {
  includesOriginals: boolean;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

/** Writes a ZIP of the JSON export and the photo files to the cache, and returns its URI. */
export async function writeBackup(
  services: DeviceServices,
  fullJournal: Journal,
  { includesOriginals, signal, onProgress }: BackupOptions
): Promise<string> {
  const { archive, clock, fileSystem, photoFiles } = services;
  const zipUri = await prepareExportUri(services, "backup", "zip");
  const stagingUri = `${getCacheDirectoryUri(fileSystem, "exports")}staging/`;
  const journal = includesOriginals ? fullJournal : omitOriginals(fullJournal);
  const json = serializeExport(journal, clock.now().toISOString());
  const referencedNames = new Set(listPhotoFileNames(listJournalPhotos(journal)));
  const fileNames = (await photoFiles.listFileNames()).filter((name) => referencedNames.has(name));
  const photoUris = fileNames.map((fileName) => photoFiles.directoryUri + fileName);
  const totalBytes = json.length + (await sumFileSizes(fileSystem, photoUris));
  // The staged files and the ZIP exist at the same time.
  await assertFreeSpace(fileSystem, 2 * totalBytes);

  async function stageFiles(): Promise<void> {
    await fileSystem.writeFile(stagingUri + JOURNAL_FILE_NAME, json);
    for (const [index, fileName] of fileNames.entries()) {
      if (signal.aborted) throw new Error(`backup was aborted after ${index} files`);
      await fileSystem.copyFile(
        photoFiles.directoryUri + fileName,
        stagingUri + PHOTO_DIRECTORY_PATH + fileName
      );
      onProgress((COPY_PROGRESS_SHARE * (index + 1)) / fileNames.length);
    }
  }

  // Android reports progress only per top-level entry, so it is read from the size of the ZIP.
  async function reportZipProgress(): Promise<void> {
    const zipBytes = await fileSystem.getFileSize(zipUri);
    if (zipBytes === null) return;
    const zipProgress = Math.min(1, zipBytes / totalBytes);
    onProgress(COPY_PROGRESS_SHARE + (1 - COPY_PROGRESS_SHARE) * zipProgress);
  }

  const timer = setInterval(reportZipProgress, PROGRESS_INTERVAL_MS);
  try {
    await stageFiles();
    await archive.createZip(stagingUri, zipUri, signal);
  } catch (error) {
    await deleteExports(services);
    throw error;
  } finally {
    clearInterval(timer);
  }
  await fileSystem.deleteDirectory(stagingUri);
  onProgress(1);
  return zipUri;
}
