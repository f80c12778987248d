import fc from "fast-check";

import { FULL_CROP, mapToCrop } from "@/domain/photoGeometry";
import {
  createGridPng,
  createQuadrantPng,
  readColorName,
  readImageSize,
  readPixels,
  readQuadrantColors,
} from "@test/images";
import { QUADRANT_CENTERS } from "@test/sampleColors";

import { encodePhoto } from "../writePhotoFiles";

const SIZE = { width: 128, height: 128 };
const TOP_LEFT_MASK = { x: 0, y: 0, w: 0.5, h: 0.5, style: "solid" } as const;
const FULL_BLUR = { x: 0, y: 0, w: 1, h: 1, style: "blur" } as const;

it("keeps masks and marker positions on the same pixels through any crop and rotation", () => {
  const source = createQuadrantPng(240, 320);
  const mask = { ...TOP_LEFT_MASK, x: 0.15, y: 0.15, w: 0.2, h: 0.2 };
  const margin = fc.nat(200).map((thousandths) => thousandths / 1000);
  const margins = fc.tuple(margin, margin, margin, margin);

  const property = fc.property(margins, fc.nat(3), ([left, top, right, bottom], quarterTurns) => {
    const requestedCrop = {
      x: left,
      y: top,
      w: 1 - left - right,
      h: 1 - top - bottom,
      quarterTurns,
    };

    const { bytes, crop } = encodePhoto(source, requestedCrop, [mask]);

    const markers = QUADRANT_CENTERS.map((point) => mapToCrop({ ...point, w: 0, h: 0 }, crop));
    expect(markers.map((marker) => readColorName(bytes, marker))).toEqual([
      "mask",
      "lime",
      "blue",
      "yellow",
    ]);
  });
  fc.assert(property, { seed: 5, numRuns: 24 });
});

it("crops and then rotates clockwise", () => {
  const leftHalf = { ...FULL_CROP, w: 0.5, quarterTurns: 1 };

  const { bytes } = encodePhoto(createQuadrantPng(240, 320), leftHalf, []);

  expect(readImageSize(bytes)).toEqual({ width: 320, height: 120 });
  expect(readQuadrantColors(bytes)).toEqual(["blue", "red", "blue", "red"]);
});

it("applies masks to the thumbnail", () => {
  const { thumbnailBytes } = encodePhoto(createQuadrantPng(900, 1200), FULL_CROP, [TOP_LEFT_MASK]);

  expect(readImageSize(thumbnailBytes)).toEqual({ width: 540, height: 720 });
  expect(readQuadrantColors(thumbnailBytes)).toEqual(["mask", "lime", "blue", "yellow"]);
});

it("writes the same bytes whatever a solid mask covers, including partly covered pixels", () => {
  const mask = { ...TOP_LEFT_MASK, x: 0.005, w: 0.49, h: 1 };

  const [first, second] = ["black", "white"].map((hiddenColor) =>
    encodePhoto(createGridPng(SIZE, [[hiddenColor, "tan"]]), FULL_CROP, [mask])
  );

  expect(first.bytes).toEqual(second.bytes);
});

it("gives different images with the same quadrant averages the same blur", () => {
  const stripedImage = createGridPng(SIZE, [["#202020", "#606060", "#A00000", "#0000A0"]]);
  const plainImage = createGridPng(SIZE, [["#404040", "#500050"]]);

  expect(encodePhoto(stripedImage, FULL_CROP, [FULL_BLUR]).bytes).toEqual(
    encodePhoto(plainImage, FULL_CROP, [FULL_BLUR]).bytes
  );
});

it("turns a hard edge under a blur into a smooth gradient", () => {
  const { bytes } = encodePhoto(createGridPng(SIZE, [["black", "white"]]), FULL_CROP, [FULL_BLUR]);

  const row = readPixels(bytes, { x: 0, y: 64, width: SIZE.width, height: 1 });
  const redValues = row.filter((_, index) => index % 4 === 0);
  const steps = redValues.slice(1).map((value, index) => Math.abs(value - redValues[index]));
  expect([redValues.at(0), redValues.at(-1)]).toEqual([0, 255]);
  expect(Math.max(...steps)).toBeLessThan(8);
});

it("replaces transparency with white", () => {
  const { bytes } = encodePhoto(createGridPng(SIZE, [["black", "transparent"]]), FULL_CROP, []);

  expect(readQuadrantColors(bytes)).toEqual(["black", "white", "black", "white"]);
});

it("averages one-pixel stripes in the thumbnail instead of aliasing them", () => {
  const stripes = Array.from({ length: 2560 }, (_, index) => (index % 2 ? "white" : "black"));

  const { thumbnailBytes } = encodePhoto(
    createGridPng({ width: 2560, height: 64 }, [stripes]),
    FULL_CROP,
    []
  );

  const row = readPixels(thumbnailBytes, { x: 0, y: 8, width: 720, height: 1 });
  expect(Math.min(...row)).toBeGreaterThan(120);
});
