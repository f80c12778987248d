import { useEffect, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { v4 as createUuid } from "uuid";

import { toCalendarDate } from "@/domain/calendarDate";
import { findLatestFitting } from "@/domain/fittingChain";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import { fittingDetailsSchema, type FittingDetails } from "@/domain/schemas/fitting";
import type { RootStackParamList } from "@/navigation/types";
import { useServices } from "@/services/DeviceServices";
import { useSchemaForm } from "@/shared/forms/useSchemaForm";
import { useStores } from "@/stores/AppStores";
import type { FittingDraft } from "@/stores/fittingDraftStore";

type EditorParams = RootStackParamList["FittingEditor"];

interface FittingForm {
  form: UseFormReturn<FittingDetails>;
  fittingId: string;
  /** Whether the form resumes a draft from before the process was killed. */
  isRestored: boolean;
}

/** Creates the fitting editor's form and mirrors every change into the stored draft. */
export function useFittingForm(records: ProjectRecords, params: EditorParams): FittingForm {
  const { clock } = useServices();
  const { fittingDraftStore } = useStores();
  const [{ initialDraft, isRestored }] = useState(() => {
    const { draft } = fittingDraftStore.getState();
    return draft && draft.fittingId === params.fittingId
      ? { initialDraft: draft, isRestored: true }
      : { initialDraft: createDraft(records, params, clock.now()), isRestored: false };
  });
  const form = useSchemaForm(fittingDetailsSchema, initialDraft.details);
  const { subscribe } = form;

  useEffect(() => {
    function storeDetails(details: FittingDetails): void {
      fittingDraftStore
        .getState()
        .updateDraft((draft) => ({
          ...(draft?.fittingId === initialDraft.fittingId ? draft : initialDraft),
          details,
        }))
        .catch((error: unknown) => console.warn("fitting draft was not stored", error));
    }
    storeDetails(initialDraft.details);
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && storeDetails({ ...values }),
    });
  }, [fittingDraftStore, initialDraft, subscribe]);

  return { form, fittingId: initialDraft.fittingId, isRestored };
}

function createDraft(records: ProjectRecords, params: EditorParams, now: Date): FittingDraft {
  const savedFitting = findById(records.fittings, params.fittingId);
  const previousFitting =
    findById(records.fittings, params.previousFittingId) ?? findLatestFitting(records.fittings);
  const newDetails: FittingDetails = {
    date: toCalendarDate(now),
    previousFittingId: previousFitting?.id ?? null,
    fabricId: previousFitting?.fabricId ?? null,
    patternChanges: "",
    notes: "",
  };
  return {
    projectId: records.project.id,
    fittingId: savedFitting?.id ?? createUuid(),
    details: savedFitting ? fittingDetailsSchema.parse(savedFitting) : newDetails,
    addedPhotos: [],
    removedPhotoIds: [],
  };
}
