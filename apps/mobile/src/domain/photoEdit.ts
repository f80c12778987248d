import {
  cropRegions,
  extendToSource,
  FULL_CROP,
  mapToSource,
  type Crop,
  type Rectangle,
} from "./photoGeometry";
import type { Marker, Mask, Photo, ViewAngle } from "./schemas/photo";

/** Anything that the user can drag in the photo editor. */
export interface Shape extends Rectangle {
  id: string;
}
export type MaskShape = Shape & Mask;
export type MarkerShape = Shape & Marker;

/**
 * The content of the photo editor. Coordinates are fractions of the source file, so that changing
 * the crop never moves a mask or marker on the garment.
 */
export interface PhotoEdit {
  crop: Crop;
  isAspectRatioLocked: boolean;
  /** Excludes the masks that are already in the pixels of the source file. */
  masks: MaskShape[];
  markers: MarkerShape[];
  viewAngle: ViewAngle | null;
  keepsOriginal: boolean;
}

/** Returns the file that an edit starts from. No upload, card or list may read it. */
export function getSourceFileName(photo: Photo): string {
  return photo.originalFileUri ?? photo.fileUri;
}

export function discardOriginal(photo: Photo): Photo {
  return { ...photo, originalFileUri: null, originalCrop: null };
}

/** Returns the masks that cannot be changed because no original was kept. */
export function listPermanentMasks(photo: Photo): Mask[] {
  return photo.originalFileUri === null ? photo.masks : [];
}

export function createPhotoEdit(photo: Photo): PhotoEdit {
  const hasOriginal = photo.originalFileUri !== null;
  const crop = hasOriginal && photo.originalCrop ? photo.originalCrop : FULL_CROP;
  const editableMasks = hasOriginal ? photo.masks : [];
  return {
    crop,
    isAspectRatioLocked: false,
    masks: editableMasks.map((mask, index) => ({
      ...mask,
      // Saving clipped the mask, so a wider crop would otherwise uncover the rest of the face.
      ...extendToSource(mask, crop),
      id: `mask-${index}`,
    })),
    markers: photo.markers.map((marker) => ({
      ...marker,
      ...mapToSource(createMarkerShape(marker), crop),
    })),
    viewAngle: photo.viewAngle,
    keepsOriginal: hasOriginal,
  };
}

export function createMarkerShape(marker: Marker): MarkerShape {
  return { ...marker, w: 0, h: 0 };
}

/** Whether saving `edit` requires new image files. */
export function hasPixelChanges(photo: Photo, edit: PhotoEdit): boolean {
  const serializePixelEdits = ({ crop, masks }: PhotoEdit): string =>
    JSON.stringify([crop, masks], ["x", "y", "w", "h", "quarterTurns", "style"]);
  return serializePixelEdits(edit) !== serializePixelEdits(createPhotoEdit(photo));
}

/** Applies the parts of `edit` that are data only. Markers outside the crop are removed. */
export function applyAnnotations(photo: Photo, edit: PhotoEdit): Photo {
  return {
    ...(edit.keepsOriginal ? photo : discardOriginal(photo)),
    viewAngle: edit.viewAngle,
    markers: cropRegions(edit.markers, edit.crop).map(({ id, n, x, y, label }) => ({
      id,
      n,
      x,
      y,
      label: label.trim(),
    })),
  };
}

export type RenderedFiles = Pick<Photo, "fileUri" | "thumbnailUri" | "width" | "height">;

/** Returns the record of a photo whose crop and masks have been rendered into `files`. */
export function applyRenderedEdit(photo: Photo, edit: PhotoEdit, files: RenderedFiles): Photo {
  const masks = cropRegions([...listPermanentMasks(photo), ...edit.masks], edit.crop);
  const isHiddenInSource = photo.faceHidden && photo.originalFileUri === null;
  return {
    ...applyAnnotations(photo, edit),
    ...files,
    ...(edit.keepsOriginal && {
      originalFileUri: getSourceFileName(photo),
      originalCrop: edit.crop,
    }),
    masks: masks.map(({ x, y, w, h, style }) => ({ x, y, w, h, style })),
    faceHidden: masks.length > 0 || isHiddenInSource,
  };
}

/** Markers are never renumbered, because issues, reviews and cards cite their numbers. */
export function getNextMarkerNumber(roundMarkers: readonly Marker[]): number {
  return Math.max(0, ...roundMarkers.map((marker) => marker.n)) + 1;
}
