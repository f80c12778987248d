import { useState } from "react";

import { filterByFitting, toggleItem } from "@/domain/recordList";
import type { ReviewFieldName } from "@/domain/reviewFields";
import {
  buildReviewDraft,
  createDefaultSelection,
  getSentSelection,
  listTargetFittings,
  selectNewlyMaskedPhotos,
  type ReviewDraft,
  type ReviewSelection,
  type ReviewTarget,
} from "@/domain/reviewSelection";
import type { Review } from "@/domain/schemas/review";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { usePreferencesStore } from "@/stores/AppStores";

import { useMissingPhotoIds } from "./useMissingPhotoIds";

interface ReviewDraftState {
  selection: ReviewSelection;
  draft: ReviewDraft;
  missingPhotoIds: string[];
  toggleField: (name: ReviewFieldName) => void;
  togglePhoto: (photoId: string) => void;
}

/** Holds the user's selection, which starts from retryReview's if there is one. */
export function useReviewDraft(
  target: ReviewTarget,
  retryReview: Review | undefined
): ReviewDraftState {
  const { language, formatAmount, formatPlacement } = useFormatters();
  const unit = usePreferencesStore((state) => state.preferences.preferredUnit);
  const missingPhotoIds = useMissingPhotoIds(
    listTargetFittings(target).flatMap(({ id }) => filterByFitting(target.records.photos, id))
  );
  const [{ fieldNames, photoIds }, setSelection] = useState(() =>
    retryReview ? getSentSelection(retryReview) : createDefaultSelection(target)
  );
  const selection = {
    fieldNames,
    photoIds: photoIds.filter((id) => !missingPhotoIds.includes(id)),
  };
  const [knownPhotos, setKnownPhotos] = useState(target.records.photos);
  if (knownPhotos !== target.records.photos) {
    setKnownPhotos(target.records.photos);
    setSelection(selectNewlyMaskedPhotos(selection, knownPhotos, target.records.photos));
  }
  const draft = buildReviewDraft(target, selection, {
    language,
    unit,
    formatAlteration: (alteration) =>
      joinDetails([alteration.description, formatAmount(alteration), formatPlacement(alteration)]),
  });
  return {
    selection,
    draft,
    missingPhotoIds,
    toggleField: (name) => setSelection({ ...selection, fieldNames: toggleItem(fieldNames, name) }),
    togglePhoto: (photoId) =>
      setSelection({ ...selection, photoIds: toggleItem(selection.photoIds, photoId) }),
  };
}
