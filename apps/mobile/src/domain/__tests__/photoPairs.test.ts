import { buildPhoto } from "@test/builders";

import { pairPhotos } from "../photoPairs";
import type { ViewAngle } from "../schemas/photo";

function listPairedIds(leftViews: (ViewAngle | null)[], rightViews: (ViewAngle | null)[]) {
  return pairPhotos(
    leftViews.map((viewAngle, index) => buildPhoto({ id: `left-${index}`, viewAngle })),
    rightViews.map((viewAngle, index) => buildPhoto({ id: `right-${index}`, viewAngle }))
  ).map(({ left, right }) => [left?.id, right?.id]);
}

it("pairs photos by view, whatever their order", () => {
  expect(listPairedIds(["back", "front"], ["front", "back"])).toEqual([
    ["left-1", "right-0"],
    ["left-0", "right-1"],
  ]);
});

it("pairs photos without a view in order", () => {
  expect(listPairedIds([null, null], [null, null])).toEqual([
    ["left-0", "right-0"],
    ["left-1", "right-1"],
  ]);
});

it("lists an unmatched photo after the complete pairs", () => {
  expect(listPairedIds(["front", "side"], ["side"])).toEqual([
    ["left-1", "right-0"],
    ["left-0", undefined],
  ]);
});
