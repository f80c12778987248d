import { v4 as createUuid } from "uuid";
import { createStore, type StoreApi } from "zustand";

import {
  listDifferingProjects,
  type ActionContext,
  type Journal,
  type ProjectRecords,
} from "@/domain/journal";
import { patchProject, putProject } from "@/domain/projects";
import { listPhotoFileNames } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";

import { attemptCleanup } from "./persistence/cleanup";
import { loadJournal, type StoredJournal } from "./persistence/loadJournal";
import { NewerFormatError } from "./persistence/manifest";
import { overwriteJournal, saveJournal } from "./persistence/saveJournal";
import { PENDING_DELETION_KEY } from "./persistence/storageKeys";
import { createTaskQueue } from "./taskQueue";

/** The statuses that block updates and show the recovery screen. */
export type RecoveryStatus = "unreadable" | "newerFormat" | "deletionPending";
export type JournalStatus = "loading" | "ready" | RecoveryStatus;
export type JournalUpdate = (journal: Journal, context: ActionContext) => Journal;
export type ProjectUpdate = (records: ProjectRecords, context: ActionContext) => ProjectRecords;

export interface JournalState {
  status: JournalStatus;
  journal: Journal;
  /** How often Delete all has run in this process. */
  deletionCount: number;
  /** Whether a manifest has been loaded or saved. */
  hasManifest: () => boolean;
  load: () => Promise<void>;
  /** Queues an update of the last saved journal. The state changes only after the save succeeds. */
  updateJournal: (update: JournalUpdate) => Promise<void>;
  /** Like updateJournal, and sets updatedAt. Does nothing if the project has been deleted. */
  updateProject: (projectId: string, update: ProjectUpdate) => Promise<void>;
  /** Saves `journal` over one that failed to load. The status is "loading" until the next load. */
  replaceUnreadableJournal: (journal: Journal) => Promise<void>;
  /** Commits to Delete all, after the queued updates. The status is "loading" until the next load. */
  beginDeletion: () => Promise<void>;
}

export function createJournalStore({
  storage,
  photoFiles,
  clock,
}: Pick<DeviceServices, "storage" | "photoFiles" | "clock">): StoreApi<JournalState> {
  const enqueueTask = createTaskQueue();
  let storedJournal: StoredJournal | null = null;

  return createStore<JournalState>((set, get) => ({
    status: "loading",
    journal: new Map(),
    deletionCount: 0,
    hasManifest: () => storedJournal !== null,

    load: () =>
      enqueueTask(async () => {
        try {
          if ((await storage.getItem(PENDING_DELETION_KEY)) !== null)
            return set({ status: "deletionPending" });
          storedJournal = await loadJournal(storage);
          // A manifest precedes the first photo file. Opening an empty journal here would let a
          // later launch delete the photos of the lost records.
          if (!storedJournal && (await photoFiles.listFileNames()).length > 0)
            return set({ status: "unreadable" });
          set({ status: "ready", journal: storedJournal?.journal ?? new Map() });
        } catch (error) {
          set({ status: error instanceof NewerFormatError ? "newerFormat" : "unreadable" });
        }
      }),

    updateJournal: (update) =>
      enqueueTask(async () => {
        const { status, journal: previousJournal } = get();
        if (status !== "ready") throw new Error(`journal cannot be updated in status ${status}`);
        const journal = update(previousJournal, {
          now: clock.now().toISOString(),
          createId: () => createUuid(),
        });
        if (journal === previousJournal) return;
        storedJournal = await saveJournal(storage, storedJournal, journal);
        set({ journal });
        await attemptCleanup(() =>
          photoFiles.deleteFiles(listRemovedFileNames(previousJournal, journal))
        );
      }),

    updateProject: (projectId, update) =>
      get().updateJournal((journal, context) => {
        const previousRecords = journal.get(projectId);
        if (!previousRecords) return journal;
        const records = update(previousRecords, context);
        if (records === previousRecords) return journal;
        return putProject(journal, patchProject(records, { updatedAt: context.now }));
      }),

    replaceUnreadableJournal: (journal) =>
      enqueueTask(async () => {
        if (get().status === "ready") throw new Error("journal cannot be replaced in status ready");
        await overwriteJournal(storage, journal);
        set({ status: "loading" });
      }),

    beginDeletion: () =>
      enqueueTask(async () => {
        await storage.setItem(PENDING_DELETION_KEY, clock.now().toISOString());
        set({ status: "loading", journal: new Map(), deletionCount: get().deletionCount + 1 });
      }),
  }));
}

function listRemovedFileNames(previousJournal: Journal, journal: Journal): string[] {
  const previousPhotos = listDifferingProjects(previousJournal, journal).flatMap(
    (records) => records.photos
  );
  const photos = listDifferingProjects(journal, previousJournal).flatMap(
    (records) => records.photos
  );
  const retainedFileNames = new Set(listPhotoFileNames(photos));
  return listPhotoFileNames(previousPhotos).filter((fileName) => !retainedFileNames.has(fileName));
}
