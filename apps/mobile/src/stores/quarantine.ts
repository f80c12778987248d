import { v4 as createUuid } from "uuid";
import { z } from "zod";

import { shareJson } from "@/services/backup/exportFiles";
import type { DeviceServices } from "@/services/DeviceServices";
import type { FileEntry, FileSystem } from "@/services/fileSystem";

import { PENDING_QUARANTINE_KEY, PREFERENCES_KEY } from "./persistence/storageKeys";

// The quarantine directory keeps the values and photos of an unreadable journal after a restore
// has replaced it, because they may hold work that is newer than the backup.

const storageDumpSchema = z.object({
  dumpedAt: z.string(),
  /** The stored strings by key, or null where reading one failed. */
  values: z.record(z.string(), z.string().nullable()),
});
export type StorageDump = z.infer<typeof storageDumpSchema>;

function getQuarantineUri(fileSystem: FileSystem, path: "" | "dumps/" | "photos/"): string {
  return `${fileSystem.documentDirectoryUri}quarantine/${path}`;
}

/** Reads every stored value but the preferences, which hold the install ID. */
export async function dumpStorage({ storage, clock }: DeviceServices): Promise<StorageDump> {
  const values: StorageDump["values"] = {};
  for (const key of await storage.getAllKeys()) {
    if (key !== PREFERENCES_KEY) values[key] = await storage.getItem(key).catch(() => null);
  }
  return { dumpedAt: clock.now().toISOString(), values };
}

/**
 * Copies the stored values and schedules the move of the photos. They move only after another
 * journal has loaded, so a restore that fails leaves the unreadable journal complete.
 */
export async function beginQuarantine(services: DeviceServices): Promise<void> {
  const { clock, fileSystem, storage } = services;
  const dump = await dumpStorage(services);
  // The rename keeps a partly written dump out of the dumps directory.
  const temporaryUri = `${getQuarantineUri(fileSystem, "")}dump.tmp`;
  const dumpUri = `${getQuarantineUri(fileSystem, "dumps/")}${createUuid()}.json`;
  await fileSystem.writeFile(temporaryUri, JSON.stringify(dump));
  await fileSystem.moveFile(temporaryUri, dumpUri);
  await storage.setItem(PENDING_QUARANTINE_KEY, clock.now().toISOString());
}

export async function isQuarantinePending({ storage }: DeviceServices): Promise<boolean> {
  return (await storage.getItem(PENDING_QUARANTINE_KEY)) !== null;
}

export async function finishQuarantine(
  { fileSystem, photoFiles, storage }: DeviceServices,
  unreferencedFileNames: readonly string[]
): Promise<void> {
  for (const fileName of unreferencedFileNames) {
    const destinationUri = getQuarantineUri(fileSystem, "photos/") + fileName;
    await fileSystem.deleteFile(destinationUri);
    await fileSystem.moveFile(photoFiles.directoryUri + fileName, destinationUri);
  }
  await storage.multiRemove([PENDING_QUARANTINE_KEY]);
}

export function listQuarantinedPhotos({ fileSystem }: DeviceServices): Promise<FileEntry[]> {
  return fileSystem.listFilesRecursively(getQuarantineUri(fileSystem, "photos/"));
}

export async function hasQuarantine({ fileSystem }: DeviceServices): Promise<boolean> {
  return (await fileSystem.listDirectory(getQuarantineUri(fileSystem, "dumps/"))).length > 0;
}

export async function readQuarantinedDumps({ fileSystem }: DeviceServices): Promise<StorageDump[]> {
  const files = await fileSystem.listFilesRecursively(getQuarantineUri(fileSystem, "dumps/"));
  const texts = await Promise.all(files.map((file) => fileSystem.readText(file.uri)));
  return texts.map((json) => storageDumpSchema.parse(JSON.parse(json)));
}

export function shareDumps(services: DeviceServices, dumps: readonly StorageDump[]): Promise<void> {
  return shareJson(services, "raw-data", JSON.stringify({ dumps }, null, 2));
}

export function deleteQuarantine({ fileSystem }: DeviceServices): Promise<void> {
  return fileSystem.deleteDirectory(getQuarantineUri(fileSystem, ""));
}
