import { sortFittingsNewestFirst } from "./fittingChain";
import type { ProjectRecords } from "./journal";
import { filterByFitting, upsertById } from "./recordList";
import type { Photo } from "./schemas/photo";

export function savePhotos(records: ProjectRecords, photos: readonly Photo[]): ProjectRecords {
  return replacePhotos(records, photos.reduce(upsertById, records.photos));
}

export function deletePhotos(records: ProjectRecords, photoIds: readonly string[]): ProjectRecords {
  return replacePhotos(
    records,
    records.photos.filter((photo) => !photoIds.includes(photo.id))
  );
}

/** Sets the photo list and clears every reference to a photo or marker that is no longer in it. */
function replacePhotos(records: ProjectRecords, photos: readonly Photo[]): ProjectRecords {
  const photoIds = new Set(photos.map((photo) => photo.id));
  const markerIds = new Set(photos.flatMap((photo) => photo.markers).map((marker) => marker.id));
  const hasPhoto = (photoId: string): boolean => photoIds.has(photoId);
  return {
    ...records,
    photos,
    issues: records.issues.map((issue) =>
      issue.markerId === null || markerIds.has(issue.markerId)
        ? issue
        : { ...issue, markerId: null }
    ),
    reviews: records.reviews.map((review) =>
      review.sentPhotoIds.every(hasPhoto)
        ? review
        : { ...review, sentPhotoIds: review.sentPhotoIds.filter(hasPhoto) }
    ),
    cards: records.cards.map((card) =>
      card.photoIds.every(hasPhoto) ? card : { ...card, photoIds: card.photoIds.filter(hasPhoto) }
    ),
  };
}

/** Returns the fitting's front view, or else its first photo. */
export function findFittingCover(records: ProjectRecords, fittingId: string): Photo | undefined {
  const photos = filterByFitting(records.photos, fittingId);
  return photos.find((photo) => photo.viewAngle === "front") ?? photos[0];
}

/** Returns the cover of the latest round that has a photo. */
export function findProjectCover(records: ProjectRecords): Photo | undefined {
  return sortFittingsNewestFirst(records.fittings)
    .map((fitting) => findFittingCover(records, fitting.id))
    .find((photo) => photo !== undefined);
}
