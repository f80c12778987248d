import { buildFabric, buildFitting, buildProject, buildRecords, buildReview } from "@test/builders";

import { containsName, listShareableFabricNotes } from "../cardPrivacy";

describe("listShareableFabricNotes", () => {
  const project = buildProject({
    fabrics: [
      buildFabric({ id: "public", name: "Cotton muslin" }),
      buildFabric({ id: "private", name: "Cotton-silk voile", fiber: "真丝", isPrivate: true }),
    ],
  });

  it("returns the notes of the round's latest finished review", () => {
    const reviews = [
      buildReview({ fabricNotes: ["Earlier"] }),
      buildReview({ fabricNotes: ["Latest"] }),
      buildReview({ status: "failed" }),
      buildReview({ kind: "compare", fabricNotes: ["Comparison"] }),
      buildReview({ fittingId: "fitting-2", fabricNotes: ["Other round"] }),
    ];

    expect(listShareableFabricNotes(buildRecords({ reviews }), buildFitting())).toEqual(["Latest"]);
  });

  it.each(["private", null])(
    "returns none when fabricId is %s and a fabric is private",
    (fabricId) => {
      const reviews = [buildReview({ fabricNotes: ["The cloth looks sheer and slippery."] })];

      expect(
        listShareableFabricNotes(buildRecords({ project, reviews }), buildFitting({ fabricId }))
      ).toEqual([]);
    }
  );

  it("drops each note with a word that only a private fabric has", () => {
    const fabricNotes = ["Cotton creases.", "SILK will drape more.", "换成真丝会更垂。"];
    const records = buildRecords({ project, reviews: [buildReview({ fabricNotes })] });

    expect(listShareableFabricNotes(records, buildFitting({ fabricId: "public" }))).toEqual([
      "Cotton creases.",
    ]);
  });
});

it.each([
  ["Let out for client a’s posture", "Client A", true],
  ["给顾客甲放出腰围", "顾客甲", true],
  ["Medium priority", "Me", false],
  ["Raised the hem", "", false],
])("containsName(%j, %j) is %s", (text, name, expected) => {
  expect(containsName(text, name)).toBe(expected);
});
