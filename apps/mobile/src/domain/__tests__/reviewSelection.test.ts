import fc from "fast-check";

import { buildFittingChain, buildPhoto, buildRecords, buildReview } from "@test/builders";
import { buildTaggedRecords, listTags, REVIEW_OPTIONS } from "@test/taggedRecords";

import { REVIEW_FIELD_NAMES } from "../reviewFields";
import { buildReviewDraft, createDefaultSelection, getSentSelection } from "../reviewSelection";

const records = buildTaggedRecords();
const reviewTarget = { records, fitting: records.fittings[1] };
const compareTarget = { ...reviewTarget, compareFitting: records.fittings[0] };

function assertForEverySelection(assertDraft) {
  const targets = fc.constantFrom(reviewTarget, compareTarget);
  const selections = fc.record({
    fieldNames: fc.shuffledSubarray([...REVIEW_FIELD_NAMES]),
    photoIds: fc.subarray(records.photos.map((photo) => photo.id)),
  });
  fc.assert(
    fc.property(targets, selections, (target, selection) => {
      assertDraft(buildReviewDraft(target, selection, REVIEW_OPTIONS), selection);
    }),
    { seed: 1, numRuns: 300 }
  );
}

describe("for every selection", () => {
  it("the request has no project name, wearer name, project note or private fabric", () => {
    assertForEverySelection(({ request }) => {
      expect(JSON.stringify(request)).not.toContain("private");
    });
  });

  it("the request has no text of an unselected field", () => {
    assertForEverySelection(({ request }, { fieldNames }) => {
      const owners = listTags(request).map((tag) => tag.split(":")[0]);
      expect(fieldNames).toEqual(expect.arrayContaining(owners));
    });
  });

  it("the request has no marker of an unselected photo", () => {
    assertForEverySelection(({ request }, { photoIds }) => {
      const markedPhotoIds = JSON.stringify(request).match(/photo-\d/g) ?? [];
      expect(photoIds).toEqual(expect.arrayContaining(markedPhotoIds));
    });
  });

  it("the pins to draw are the markers in the request", () => {
    assertForEverySelection(({ request, photos }) => {
      expect(listTags(photos)).toEqual(listTags(request.fields.photoDetails));
    });
  });

  it("sentFields names exactly the fields in the request", () => {
    assertForEverySelection(({ request, sentFields }) => {
      const owners = listTags(request).map((tag) => tag.split(":")[0]);
      expect(new Set(sentFields)).toEqual(new Set(owners));
    });
  });
});

it("puts the earlier round of a comparison in compareFields and comparePhotos", () => {
  const selection = { fieldNames: ["notes" as const], photoIds: ["photo-1", "photo-3"] };

  expect(buildReviewDraft(compareTarget, selection, REVIEW_OPTIONS)).toMatchObject({
    request: {
      kind: "compare",
      fields: { round: 2, notes: "<notes:second>" },
      compareFields: { round: 1, notes: "<notes:first>" },
    },
    photos: [{ id: "photo-3" }],
    comparePhotos: [{ id: "photo-1" }],
  });
});

it("does not count markers as a selection without their photo", () => {
  const selection = { fieldNames: ["markers" as const], photoIds: [] };

  expect(buildReviewDraft(reviewTarget, selection, REVIEW_OPTIONS).sentFields).toEqual([]);
});

describe("the default selection", () => {
  it.each(["measurements", "notes"])("omits %s", (fieldName) => {
    expect(createDefaultSelection(reviewTarget).fieldNames).not.toContain(fieldName);
  });

  it("omits photos without a hidden face", () => {
    expect(createDefaultSelection(compareTarget).photoIds).toEqual([]);
  });

  it("has the first four photos with a hidden face of each round", () => {
    const fittings = buildFittingChain(2);
    const photos = Array.from({ length: 10 }, (_, index) =>
      buildPhoto({ id: `${index}`, fittingId: fittings[index < 5 ? 0 : 1].id, faceHidden: true })
    );
    const target = { ...compareTarget, records: buildRecords({ fittings, photos }) };

    expect(createDefaultSelection(target).photoIds.join()).toBe("0,1,2,3,5,6,7,8");
  });
});

it("ignores an unknown name in a stored review's sentFields", () => {
  const review = buildReview({ sentFields: ["notes", "unknown"] });

  expect(getSentSelection(review).fieldNames).toEqual(["notes"]);
});
