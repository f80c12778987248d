import { viewAngleSchema, type Photo, type ViewAngle } from "./schemas/photo";

/** Two rounds' photos of one view. At least one side has a photo. */
export interface PhotoPair {
  viewAngle: ViewAngle | null;
  /** Counts from 1 among the pairs of the same view. */
  ordinal: number;
  left: Photo | undefined;
  right: Photo | undefined;
}

/** Pairs photos by view, and in their own order within a view. Complete pairs come first. */
export function pairPhotos(
  leftPhotos: readonly Photo[],
  rightPhotos: readonly Photo[]
): PhotoPair[] {
  const pairs = [...viewAngleSchema.options, null].flatMap((viewAngle) => {
    const left = leftPhotos.filter((photo) => photo.viewAngle === viewAngle);
    const right = rightPhotos.filter((photo) => photo.viewAngle === viewAngle);
    return Array.from({ length: Math.max(left.length, right.length) }, (_, index) => ({
      viewAngle,
      ordinal: index + 1,
      left: left[index],
      right: right[index],
    }));
  });
  return pairs.sort((first, second) => Number(isComplete(second)) - Number(isComplete(first)));
}

function isComplete({ left, right }: PhotoPair): boolean {
  return left !== undefined && right !== undefined;
}
