import {
  cropRegions,
  fitCropToAspectRatio,
  FULL_CROP,
  getCroppedSize,
  mapToCrop,
  snapCropToPixels,
} from "../photoGeometry";

const RIGHT_HALF = { x: 0.5, y: 0, w: 0.5, h: 1, quarterTurns: 0 };

it.each([
  [1, { x: 0.5, y: 0, w: 0.5, h: 0.25 }],
  [2, { x: 0.75, y: 0.5, w: 0.25, h: 0.5 }],
  [3, { x: 0, y: 0.75, w: 0.5, h: 0.25 }],
])("moves the top left corner clockwise through %i quarter turns", (quarterTurns, expected) => {
  const topLeftCorner = { x: 0, y: 0, w: 0.25, h: 0.5 };

  expect(mapToCrop(topLeftCorner, { ...FULL_CROP, quarterTurns })).toEqual(expected);
});

it("clips a region that crosses the edge of the crop", () => {
  expect(cropRegions([{ x: 0.25, y: 0, w: 0.5, h: 0.5 }], RIGHT_HALF)).toEqual([
    { x: 0, y: 0, w: 0.5, h: 0.5 },
  ]);
});

it("omits a region that only touches the crop", () => {
  expect(cropRegions([{ x: 0.25, y: 0, w: 0.25, h: 0.5 }], RIGHT_HALF)).toEqual([]);
});

it("keeps a point on the edge of the crop despite rounding errors", () => {
  const crop = { ...FULL_CROP, x: 0.1, w: 0.2 };

  expect(cropRegions([{ x: 0.1 + 0.2, y: 0, w: 0, h: 0 }], crop)).toMatchObject([{ x: 1 }]);
});

it.each([
  [0, { width: 2250, height: 3000 }],
  [1, { width: 3000, height: 4000 }],
])("fits 3:4 into a landscape photo after %i quarter turns", (quarterTurns, expectedSize) => {
  const sourceSize = { width: 4000, height: 3000 };

  const crop = fitCropToAspectRatio({ ...FULL_CROP, quarterTurns }, sourceSize, 3 / 4);

  expect(getCroppedSize(sourceSize, crop)).toEqual(expectedSize);
});

it("snaps a crop smaller than a pixel to one pixel inside the source", () => {
  const crop = { x: 0.98, y: 0, w: 0.02, h: 0.02, quarterTurns: 0 };

  expect(snapCropToPixels(crop, { width: 10, height: 10 })).toMatchObject({
    x: 0.9,
    y: 0,
    w: 0.1,
    h: 0.1,
  });
});
