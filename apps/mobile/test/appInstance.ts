import { createJournal, type Journal, type ProjectRecords } from "@/domain/journal";
import type { RestorePlan } from "@/domain/restorePlan";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import { writeBackup, type BackupOptions } from "@/services/backup/writeBackup";
import { createAppStores, type AppStores } from "@/stores/AppStores";
import { loadStores } from "@/stores/loadStores";
import { saveJournal } from "@/stores/persistence/saveJournal";
import { applyRestore, prepareRestore } from "@/stores/restoreBackup";

import { createFakeServices, type FakeServices } from "./createFakeServices";

/** The app without its screens. */
export interface AppInstance {
  services: FakeServices;
  stores: AppStores;
}

/** Starts a new process on existing storage and files. */
export async function launchInstance(services: FakeServices): Promise<AppInstance> {
  const stores = createAppStores(services);
  await loadStores(stores, services);
  return { services, stores };
}

/** Launches a new install that holds `projects`. Each photo file contains its own name. */
export async function createInstance(projects: ProjectRecords[] = []): Promise<AppInstance> {
  const services = createFakeServices();
  if (projects.length > 0) await saveJournal(services.storage, null, createJournal(projects));
  for (const fileName of listPhotoFileNames(projects.flatMap((records) => records.photos)))
    await services.fileSystem.writeFile(services.photoFiles.directoryUri + fileName, fileName);
  return launchInstance(services);
}

export function getJournal({ stores }: AppInstance): Journal {
  return stores.journalStore.getState().journal;
}

/** Returns the status, the journal and the bytes of every photo file. */
export async function readContent({ services, stores }: AppInstance) {
  const { status, journal } = stores.journalStore.getState();
  const files: Record<string, number[]> = {};
  for (const fileName of await services.photoFiles.listFileNames())
    files[fileName] = [...(await services.photoFiles.readFile(fileName))];
  return { status, projects: Object.fromEntries(journal), files };
}

export async function createBackup(
  instance: AppInstance,
  options?: Partial<BackupOptions>
): Promise<Uint8Array> {
  const zipUri = await writeBackup(instance.services, getJournal(instance), {
    includesOriginals: true,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
  return instance.services.fileSystem.readBytes(zipUri);
}

export async function restoreFile(
  { services, stores }: AppInstance,
  content: Uint8Array | string
): Promise<RestorePlan> {
  services.documentPicker.content = content;
  const uri = await services.documentPicker.pickDocument();
  const prepared = await prepareRestore(stores, services, uri!, () => {});
  await applyRestore(stores, services, prepared, () => {});
  return prepared.plan;
}

/** Truncates one chunk of the stored journal and returns its key. */
export function corruptJournal({ storage }: FakeServices): string {
  const key = [...storage.values.keys()].find((candidate) => candidate.includes("/fittings/"))!;
  storage.values.set(key, "[{");
  return key;
}
