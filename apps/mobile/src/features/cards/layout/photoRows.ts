import type { CardPhoto } from "@/domain/cardContent";
import type { Marker } from "@/domain/schemas/photo";

import { CONTENT_WIDTH, INLINE_GAP } from "./cardMetrics";

const MAX_ROW_HEIGHT = 256;
const MAX_SINGLE_PHOTO_HEIGHT = 340;

/** Photos side by side at one height, none of them cropped. */
export interface PhotoRow {
  photos: CardPhoto[];
  height: number;
}

export function getAspectRatio({ width, height }: CardPhoto): number {
  return width / height;
}

/** Pairs the portrait and square photos. A landscape photo has a row to itself. */
export function arrangePhotoRows(photos: readonly CardPhoto[]): PhotoRow[] {
  const isPairable = (photo: CardPhoto): boolean => getAspectRatio(photo) <= 1;
  const groups: CardPhoto[][] = [];
  for (const photo of photos) {
    const incompletePair = groups.find((group) => group.length === 1 && group.every(isPairable));
    if (incompletePair && isPairable(photo)) incompletePair.push(photo);
    else groups.push([photo]);
  }

  const maxHeight = photos.length === 1 ? MAX_SINGLE_PHOTO_HEIGHT : MAX_ROW_HEIGHT;
  return groups.map((group) => {
    const availableWidth = CONTENT_WIDTH - INLINE_GAP * (group.length - 1);
    const aspectRatio = group.reduce((sum, photo) => sum + getAspectRatio(photo), 0);
    return { photos: group, height: Math.min(maxHeight, availableWidth / aspectRatio) };
  });
}

export function listLabeledMarkers({ markers }: CardPhoto): Marker[] {
  return markers.filter((marker) => marker.label.trim() !== "");
}
