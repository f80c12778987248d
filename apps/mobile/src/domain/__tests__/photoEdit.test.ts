import fc from "fast-check";

import { buildPhoto } from "@test/builders";

import {
  applyAnnotations,
  applyRenderedEdit,
  createPhotoEdit,
  getNextMarkerNumber,
  hasPixelChanges,
} from "../photoEdit";
import { FULL_CROP, mapToSource } from "../photoGeometry";
import { photoSchema } from "../schemas/photo";

const FILES = { fileUri: "new.jpg", thumbnailUri: "new-thumbnail.jpg", width: 60, height: 80 };
const MASK = { x: 0, y: 0, w: 0.25, h: 0.25, style: "solid" } as const;
const MARKER = { id: "marker-1", n: 1, x: 0.25, y: 0.25, label: "Gapes" };
const BOTTOM_HALF = { ...FULL_CROP, y: 0.5, h: 0.5 };

const rangeArbitrary = fc
  .uniqueArray(fc.integer({ min: 1, max: 99 }), { minLength: 2, maxLength: 2 })
  .map(([first, second]) => [Math.min(first, second) / 100, Math.abs(first - second) / 100]);
const rectangleArbitrary = fc
  .tuple(rangeArbitrary, rangeArbitrary)
  .map(([[x, w], [y, h]]) => ({ x, y, w, h }));
const cropArbitrary = fc
  .tuple(rectangleArbitrary, fc.integer({ min: 0, max: 3 }))
  .map(([rectangle, quarterTurns]) => ({ ...rectangle, quarterTurns }));

it("reopens masks and markers at their position in the original after any crop and rotation", () => {
  const property = fc.property(cropArbitrary, rectangleArbitrary, (crop, visibleRectangle) => {
    const { x, y, w, h } = mapToSource(visibleRectangle, crop);
    const photo = buildPhoto({ markers: [{ ...MARKER, x, y }] });
    const masks = [{ ...MASK, id: "mask-1", x, y, w, h }];
    const edit = { ...createPhotoEdit(photo), crop, masks, keepsOriginal: true };

    const savedPhoto = photoSchema.parse(applyRenderedEdit(photo, edit, FILES));

    const position = { x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) };
    expect(createPhotoEdit(savedPhoto)).toMatchObject({
      markers: [position],
      masks: [{ ...position, w: expect.closeTo(w, 9), h: expect.closeTo(h, 9) }],
    });
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

it.each([0, 1, 2, 3])(
  "reopens a clipped mask extended to the original's edge after %i quarter turns",
  (quarterTurns) => {
    const photo = buildPhoto();
    const masks = [{ ...MASK, id: "mask-1", x: 0.25, y: 0.25, h: 0.5 }];
    const edit = {
      ...createPhotoEdit(photo),
      crop: { ...BOTTOM_HALF, quarterTurns },
      masks,
      keepsOriginal: true,
    };

    const savedPhoto = applyRenderedEdit(photo, edit, FILES);

    expect(createPhotoEdit(savedPhoto).masks).toMatchObject([{ x: 0.25, y: 0, w: 0.25, h: 0.75 }]);
  }
);

it("offers no saved mask for editing without an original", () => {
  expect(createPhotoEdit(buildPhoto({ masks: [MASK] })).masks).toEqual([]);
});

it("carries a permanent mask through a later rotation", () => {
  const photo = buildPhoto({ masks: [MASK], faceHidden: true });
  const edit = { ...createPhotoEdit(photo), crop: { ...FULL_CROP, quarterTurns: 1 } };

  expect(applyRenderedEdit(photo, edit, FILES).masks).toEqual([{ ...MASK, x: 0.75 }]);
});

it("clears faceHidden when the last mask over a kept original is deleted", () => {
  const photo = buildPhoto({ masks: [MASK], faceHidden: true, originalFileUri: "original.jpg" });

  const savedPhoto = applyRenderedEdit(photo, { ...createPhotoEdit(photo), masks: [] }, FILES);

  expect(savedPhoto.faceHidden).toBe(false);
});

it("does not count a mask outside the crop as a hidden face", () => {
  const photo = buildPhoto();
  const edit = { ...createPhotoEdit(photo), crop: BOTTOM_HALF, masks: [{ ...MASK, id: "mask-1" }] };

  expect(applyRenderedEdit(photo, edit, FILES).faceHidden).toBe(false);
});

it("removes a marker outside the crop", () => {
  const photo = buildPhoto({ markers: [MARKER] });

  expect(applyAnnotations(photo, { ...createPhotoEdit(photo), crop: BOTTOM_HALF }).markers).toEqual(
    []
  );
});

it("counts a changed mask style as a pixel change", () => {
  const photo = buildPhoto({ masks: [MASK], originalFileUri: "original.jpg" });
  const edit = createPhotoEdit(photo);

  expect(hasPixelChanges(photo, { ...edit, masks: [{ ...edit.masks[0], style: "blur" }] })).toBe(
    true
  );
});

it("numbers a marker after the highest number in use", () => {
  expect(getNextMarkerNumber([MARKER, { ...MARKER, n: 4 }])).toBe(5);
});
