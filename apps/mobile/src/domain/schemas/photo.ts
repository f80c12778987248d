import { z } from "zod";

import { idSchema, timestampSchema } from "../fields";

export const MAX_MARKER_LABEL_LENGTH = 40;

/** A position or size as a fraction of the image's width or height. */
const fractionSchema = z.number().min(0).max(1);

/** A name inside the photo directory. The absolute path changes with every iOS app update. */
export const photoFileNameSchema = z.string().regex(/^[\w-]{1,100}\.jpg$/);

const rectangleSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
});

export const maskSchema = rectangleSchema.extend({ style: z.enum(["solid", "blur"]) });
export type Mask = z.infer<typeof maskSchema>;

export const markerSchema = z.object({
  id: idSchema,
  n: z.int().min(1),
  x: fractionSchema,
  y: fractionSchema,
  label: z.string().max(MAX_MARKER_LABEL_LENGTH),
});
export type Marker = z.infer<typeof markerSchema>;

export const viewAngleSchema = z.enum(["front", "side", "back", "detail"]);
export type ViewAngle = z.infer<typeof viewAngleSchema>;

export const photoSchema = z.object({
  id: idSchema,
  fittingId: idSchema,
  fileUri: photoFileNameSchema,
  thumbnailUri: photoFileNameSchema,
  originalFileUri: photoFileNameSchema.nullable(),
  /** The region and the clockwise rotation that derive fileUri from originalFileUri. */
  originalCrop: rectangleSchema.extend({ quarterTurns: z.int().min(0).max(3) }).nullable(),
  width: z.int().positive(),
  height: z.int().positive(),
  viewAngle: viewAngleSchema.nullable(),
  faceHidden: z.boolean(),
  masks: z.array(maskSchema),
  markers: z.array(markerSchema),
  createdAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export function listPhotoFileNames(photos: readonly Photo[]): string[] {
  return photos
    .flatMap((photo) => [photo.fileUri, photo.thumbnailUri, photo.originalFileUri])
    .filter((fileName) => fileName !== null);
}
