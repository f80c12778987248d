import { listJournalPhotos } from "@/domain/journal";
import { isEmptyPlan, planRestore, type RestorePlan } from "@/domain/restorePlan";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import type { ProgressListener } from "@/services/archive";
import { readBackup, type Backup } from "@/services/backup/readBackup";
import { getCacheDirectoryUri } from "@/services/cacheDirectories";
import type { DeviceServices } from "@/services/DeviceServices";
import type { FileEntry } from "@/services/fileSystem";

import type { AppStores } from "./AppStores";
import { attemptCleanup } from "./persistence/cleanup";
import { beginQuarantine, listQuarantinedPhotos } from "./quarantine";

export interface PreparedRestore {
  exportedAt: string;
  plan: RestorePlan;
  /** The plan's added files, in the cache. */
  files: FileEntry[];
}

/** Validates the file at `uri` and plans its restore. It changes nothing outside the cache. */
export async function prepareRestore(
  { journalStore }: AppStores,
  services: DeviceServices,
  uri: string,
  onProgress: ProgressListener
): Promise<PreparedRestore> {
  const backup = await readBackup(services, uri, onProgress);
  const fileUrisByName = await addQuarantinedPhotos(services, backup);
  const plan = planRestore(
    {
      journal: journalStore.getState().journal,
      fileNames: new Set(await services.photoFiles.listFileNames()),
    },
    { journal: backup.journal, fileNames: new Set(fileUrisByName.keys()) }
  );
  const addedFileNames = new Set(plan.addedFileNames);
  const files = [...fileUrisByName]
    .filter(([name]) => addedFileNames.has(name))
    .map(([name, fileUri]) => ({ name, uri: fileUri }));
  return { exportedAt: backup.exportedAt, plan, files };
}

/** Copies quarantined photos to the cache, so that a JSON export alone also gets them back. */
async function addQuarantinedPhotos(
  services: DeviceServices,
  backup: Backup
): Promise<Map<string, string>> {
  const fileUrisByName = new Map(backup.fileUrisByName);
  const referencedFileNames = new Set(listPhotoFileNames(listJournalPhotos(backup.journal)));
  for (const { name, uri } of await listQuarantinedPhotos(services)) {
    if (!referencedFileNames.has(name) || fileUrisByName.has(name)) continue;
    const copyUri = getCacheDirectoryUri(services.fileSystem, "restore") + name;
    await services.fileSystem.deleteFile(copyUri);
    await services.fileSystem.copyFile(uri, copyUri);
    fileUrisByName.set(name, copyUri);
  }
  return fileUrisByName;
}

/** Adds the files, then commits every record with one save. A failure removes the files again. */
export async function applyRestore(
  { journalStore }: AppStores,
  services: DeviceServices,
  { plan, files }: PreparedRestore,
  onProgress: ProgressListener
): Promise<void> {
  if (isEmptyPlan(plan)) return;
  const { fileSystem, photoFiles } = services;
  const { status, hasManifest, updateJournal, replaceUnreadableJournal } = journalStore.getState();
  const isRecovery = status !== "ready";
  if (isRecovery) await beginQuarantine(services);
  // Photo files without a manifest mean lost records, so the empty journal is saved before them.
  else if (!hasManifest()) await updateJournal((journal) => new Map(journal));

  const movedFileNames: string[] = [];
  try {
    for (const file of files) {
      await fileSystem.moveFile(file.uri, photoFiles.directoryUri + file.name);
      movedFileNames.push(file.name);
      onProgress(movedFileNames.length / files.length);
    }
    if (isRecovery) await replaceUnreadableJournal(plan.addedProjects);
    else await updateJournal((journal) => new Map([...plan.addedProjects, ...journal]));
  } catch (error) {
    await attemptCleanup(() => photoFiles.deleteFiles(movedFileNames));
    throw error;
  }
}
