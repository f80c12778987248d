import { buildPhoto } from "@test/builders";

import { patchById } from "../recordList";
import { selectNewlyMaskedPhotos } from "../reviewSelection";

const photos = ["a", "b", "c", "d", "e"].map((id) => buildPhoto({ id }));
const maskedPhotos = patchById(photos, "e", { faceHidden: true });

function listSelectedIds(photoIds, previousPhotos) {
  return selectNewlyMaskedPhotos({ fieldNames: [], photoIds }, previousPhotos, maskedPhotos)
    .photoIds;
}

it("selects a photo whose face has just been hidden", () => {
  expect(listSelectedIds(["a"], photos)).toEqual(["a", "e"]);
});

it("does not select a fifth photo", () => {
  expect(listSelectedIds(["a", "b", "c", "d"], photos)).toEqual(["a", "b", "c", "d"]);
});

it("leaves a deselected photo alone if its face was already hidden", () => {
  expect(listSelectedIds([], maskedPhotos)).toEqual([]);
});
