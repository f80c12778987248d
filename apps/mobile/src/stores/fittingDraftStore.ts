import { z } from "zod";
import { createStore, type StoreApi } from "zustand";

import { idSchema } from "@/domain/fields";
import { fittingDetailsSchema } from "@/domain/schemas/fitting";
import { photoSchema } from "@/domain/schemas/photo";
import type { DeviceServices } from "@/services/DeviceServices";

import { FITTING_DRAFT_KEY } from "./persistence/storageKeys";
import { createTaskQueue } from "./taskQueue";

const fittingDraftSchema = z.object({
  projectId: idSchema,
  fittingId: idSchema,
  // A draft also keeps text above the length limit; the editor reports it on save.
  details: fittingDetailsSchema.extend({ patternChanges: z.string(), notes: z.string() }),
  /** Photos whose files are written but whose records are not in the journal yet. */
  addedPhotos: z.array(photoSchema),
  /** Saved photos that the fitting's next save deletes. */
  removedPhotoIds: z.array(idSchema),
});

/** The unsaved content of the open fitting editor, stored so that it survives a killed process. */
export type FittingDraft = z.infer<typeof fittingDraftSchema>;

export interface FittingDraftState {
  draft: FittingDraft | null;
  load: () => Promise<void>;
  /** Queues an update of the stored draft. Returning null removes it. */
  updateDraft: (update: (draft: FittingDraft | null) => FittingDraft | null) => Promise<void>;
}

export function createFittingDraftStore({ storage }: DeviceServices): StoreApi<FittingDraftState> {
  const enqueueTask = createTaskQueue();
  return createStore<FittingDraftState>((set, get) => ({
    draft: null,

    async load() {
      const json = await storage.getItem(FITTING_DRAFT_KEY);
      set({ draft: json === null ? null : fittingDraftSchema.parse(JSON.parse(json)) });
    },

    updateDraft: (update) =>
      enqueueTask(async () => {
        const draft = update(get().draft);
        if (draft) await storage.setItem(FITTING_DRAFT_KEY, JSON.stringify(draft));
        else await storage.multiRemove([FITTING_DRAFT_KEY]);
        set({ draft });
      }),
  }));
}
