import { createI18n } from "@/i18n/createI18n";
import { buildPhoto, buildRecords, buildReview } from "@test/builders";

import type { AlterationInput } from "../alterationForm";
import { createIssueFormSchema, createNewIssueValues, type IssueFormValues } from "../issueForm";

const PARAMS = { projectId: "project-1", fittingId: "fitting-1" };
const schema = createIssueFormSchema(createI18n("en").t);

function parseForm(
  text: string,
  input: Partial<AlterationInput>,
  fields: Partial<IssueFormValues> = {}
) {
  const values = createNewIssueValues(buildRecords(), PARAMS, "cm");
  const alterations = [{ ...values.alterations[0], amount: { text, unit: "cm" }, ...input }];
  return schema.safeParse({ ...values, title: "Baggy front crotch", alterations, ...fields });
}

it("omits a blank change", () => {
  expect(parseForm(" ", { description: " " }).data?.alterations).toEqual([]);
});

it("asks for the description of a change that has only an amount", () => {
  expect(parseForm("2", {}).error?.issues).toMatchObject([
    { path: ["alterations", 0, "description"], message: "Say what you changed." },
  ]);
});

it("refuses the status fixed when every change is undone", () => {
  const input = { description: "Crotch depth", revertedAtFittingId: "fitting-2" };
  expect(parseForm("", input, { status: "fixed" }).error?.issues).toMatchObject([
    { path: ["status"] },
  ]);
});

it.each([
  ['-1 1/2"', null, { direction: "remove", amount: 1.5, amountUnit: "in" }],
  ['-1 1/2"', "remove", { direction: "remove", amount: 1.5, amountUnit: "in" }],
  ["about 4cm", "raise", { direction: "raise", amount: 4, isApproximate: true }],
  ["", "lower", { direction: "lower", amount: null }],
] as const)("stores the amount %j with direction %s as %j", (text, direction, expectedFields) => {
  expect(
    parseForm(text, { description: "Crotch depth", direction }).data?.alterations
  ).toMatchObject([expectedFields]);
});

it.each([
  ["-1", "raise", /above zero/],
  ["-1", "add", /above zero/],
  ["0", "remove", /above zero/],
  ["2-3 cm", null, /a range/],
] as const)("refuses the amount %j with direction %s", (text, direction, expectedMessage) => {
  const result = parseForm(text, { description: "Crotch depth", direction }, { status: "fixed" });
  expect(result.error?.issues).toMatchObject([
    { path: ["alterations", 0, "amount"], message: expect.stringMatching(expectedMessage) },
  ]);
});

it("prefills a new issue from a suggestion", () => {
  const text = { title: "Armhole gapes", area: "armhole", description: "At the front." };
  const review = buildReview({
    suggestedIssues: [{ ...text, confidence: "low", decision: "open" }],
  });
  const params = { ...PARAMS, suggestion: { reviewId: review.id, suggestionIndex: 0 } };
  expect(createNewIssueValues(buildRecords({ reviews: [review] }), params, "cm")).toMatchObject(
    text
  );
});

it("prefills a new issue from a marker", () => {
  const photos = [buildPhoto({ markers: [{ id: "marker-1", n: 1, x: 0, y: 0, label: "Folds" }] })];
  const values = createNewIssueValues(
    buildRecords({ photos }),
    { ...PARAMS, markerId: "marker-1" },
    "cm"
  );
  expect(values).toMatchObject({ title: "Folds", markerId: "marker-1" });
});
