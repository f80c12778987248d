import fc from "fast-check";

import { findDragTarget, findShapeAt } from "../gestures/hitTesting";
import { dragHandle, MIN_SHAPE_LENGTH, spanRectangle } from "../gestures/shapeTransforms";
import {
  createZoomLayout,
  getImageFrame,
  INITIAL_ZOOM,
  mapToImage,
  panZoom,
  scaleZoom,
} from "../gestures/zoom";

const BOX = { id: "box", x: 0.25, y: 0.25, w: 0.5, h: 0.25 };
const IMAGE_FRAME = { x: 0, y: 0, width: 400, height: 400 };
const LAYOUT = createZoomLayout({ width: 300, height: 400 }, 3 / 4, 0);
const TOLERANCE = 1e-9;

const edgeArbitrary = fc.constantFrom(-1, 0, 1);
const handleArbitrary = fc.record({ x: edgeArbitrary, y: edgeArbitrary });
const distanceArbitrary = fc.integer({ min: -150, max: 150 }).map((percent) => percent / 100);
const offsetArbitrary = fc.record({ x: distanceArbitrary, y: distanceArbitrary });

describe("dragHandle", () => {
  it("moves only the dragged edge", () => {
    expect(dragHandle(BOX, { x: -1, y: 0 }, { x: 0.25, y: 0.25 }, false)).toEqual({
      x: 0.5,
      y: 0.25,
      w: 0.25,
      h: 0.25,
    });
  });

  it("keeps the shape inside the image and above the minimum size", () => {
    const property = fc.property(
      handleArbitrary,
      offsetArbitrary,
      fc.boolean(),
      (handle, offset, isLocked) => {
        const { x, y, w, h } = dragHandle(BOX, handle, offset, isLocked);

        expect(Math.min(x, y, 1 - x - w, 1 - y - h)).toBeGreaterThan(-TOLERANCE);
        expect(Math.min(w, h)).toBeGreaterThan(MIN_SHAPE_LENGTH - TOLERANCE);
      }
    );
    fc.assert(property, { seed: 5, numRuns: 500 });
  });

  it("keeps a locked aspect ratio with every handle", () => {
    const property = fc.property(handleArbitrary, offsetArbitrary, (handle, offset) => {
      const { w, h } = dragHandle(BOX, handle, offset, true);

      expect(w / h).toBeCloseTo(BOX.w / BOX.h);
    });
    fc.assert(property, { seed: 5 });
  });
});

it("spans a box that is drawn backwards and past the edge of the image", () => {
  expect(spanRectangle({ x: 0.5, y: 0.25 }, { x: 0.25, y: -1 })).toEqual({
    x: 0.25,
    y: 0,
    w: 0.25,
    h: 0.25,
  });
});

describe("hit testing", () => {
  it.each([
    [
      { x: 90, y: 90 },
      { x: -1, y: -1 },
    ],
    [
      { x: 200, y: 205 },
      { x: 0, y: 1 },
    ],
    [
      { x: 200, y: 150 },
      { x: 0, y: 0 },
    ],
    [{ x: 200, y: 300 }, undefined],
  ])("finds at %j the handle %j", (point, expectedHandle) => {
    expect(findDragTarget([BOX], BOX, IMAGE_FRAME, point)?.handle).toEqual(expectedHandle);
  });

  it("moves an unselected box even by its corner", () => {
    expect(findDragTarget([BOX], undefined, IMAGE_FRAME, { x: 100, y: 100 })?.handle).toEqual({
      x: 0,
      y: 0,
    });
  });

  it("finds the nearer of two overlapping pins", () => {
    const pins = [0.5, 0.53].map((x, index) => ({ id: `pin-${index}`, x, y: 0.5, w: 0, h: 0 }));

    expect(findShapeAt(pins, IMAGE_FRAME, { x: 203, y: 200 })).toBe(pins[0]);
  });
});

describe("zoom", () => {
  it("keeps the same part of the image under the focal point", () => {
    const focalPoint = { x: 75, y: 300 };

    const zoom = scaleZoom(scaleZoom(INITIAL_ZOOM, LAYOUT, 2, focalPoint), LAYOUT, 2, focalPoint);

    expect(mapToImage(focalPoint, getImageFrame(zoom, LAYOUT))).toEqual({ x: 0.25, y: 0.75 });
  });

  it("stops panning at the edge of the image", () => {
    const zoom = panZoom({ ...INITIAL_ZOOM, scale: 2 }, LAYOUT, { x: 900, y: 900 });

    expect(getImageFrame(zoom, LAYOUT)).toEqual({ x: 0, y: 0, width: 600, height: 800 });
  });

  it("does not zoom out beyond the fitted image", () => {
    const zoom = scaleZoom({ scale: 2, x: 50, y: 50 }, LAYOUT, 0.1, { x: 0, y: 0 });

    expect(getImageFrame(zoom, LAYOUT)).toEqual({ x: 0, y: 0, width: 300, height: 400 });
  });
});
