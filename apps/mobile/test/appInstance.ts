import type { Journal, ProjectRecords } from "@/domain/journal";
import type { RestorePlan } from "@/domain/restorePlan";
import { writeBackup, type BackupOptions } from "@/services/backup/writeBackup";
import { createAppStores, type AppStores } from "@/stores/AppStores";
import { loadStores } from "@/stores/loadStores";
import { applyRestore, prepareRestore } from "@/stores/restoreBackup";

import { createFakeServices, type FakeServices } from "./createFakeServices";
import { storeProjects } from "./storedJournal";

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
  if (projects.length > 0) await storeProjects(services, projects, (fileName) => fileName);
  return launchInstance(services);
}

export function getJournal({ stores }: AppInstance): Journal {
  return stores.journalStore.getState().journal;
}

export function getPreferences({ stores }: AppInstance) {
  return stores.preferencesStore.getState().preferences;
}

export function getDraft({ stores }: AppInstance) {
  return stores.fittingDraftStore.getState().draft;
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

/** Returns the backup of another install that holds `projects`. */
export async function backUpProjects(projects: ProjectRecords[]): Promise<Uint8Array> {
  return createBackup(await createInstance(projects));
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
