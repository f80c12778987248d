import { REVIEW_FIELD_NAMES } from "@/domain/reviewFields";
import { buildReviewDraft } from "@/domain/reviewSelection";
import { createI18n } from "@/i18n/createI18n";
import { createFormatters } from "@/i18n/formatters";
import { buildTaggedRecords, listTags, REVIEW_OPTIONS } from "@test/taggedRecords";

import { formatFieldOption } from "../formatFieldOption";

const { t } = createI18n("en");
const formatters = createFormatters(t, "en");

function formatRounds(...roundFields) {
  const values = roundFields.map((fields, index) => ({ round: index + 1, fields }));
  return formatFieldOption({ name: "notes", isSelected: true, values }, t, formatters);
}

it.each(REVIEW_FIELD_NAMES)("shows exactly the texts that selecting %s sends", (name) => {
  const records = buildTaggedRecords();
  const [compareFitting, fitting] = records.fittings;
  const { request, fieldOptions } = buildReviewDraft(
    { records, fitting, compareFitting },
    { fieldNames: [name], photoIds: ["photo-1", "photo-3"] },
    REVIEW_OPTIONS
  );
  const selectedOption = fieldOptions.find((option) => option.isSelected);

  expect(listTags(formatFieldOption(selectedOption, t, formatters))).toEqual(listTags(request));
});

it.each([
  [{ garmentType: "dress", sizeCut: "14" }, "Dress · 14"],
  [{ fabrics: [{ name: "Linen", stretchPct: 0 }] }, "Linen · No stretch"],
  [{ fabrics: [{ name: "Linen" }, { name: "Silk" }] }, "• Linen\n• Silk"],
  [{ measurements: [{ label: "bustGirth", value: 39.5, unit: "in" }] }, "Bust 39½″"],
  [
    { history: [{ change: "Dart", result: "worsened", isReverted: true }] },
    "Dart · Worse · Undone",
  ],
])("formats %j as %j", (fields, expectedText) => {
  expect(formatRounds(fields)).toBe(expectedText);
});

it("shows a value that both rounds share once", () => {
  expect(formatRounds({ notes: "Tight" }, { notes: "Tight" })).toBe("Tight");
});

it("names the rounds when their values differ", () => {
  expect(formatRounds({ notes: "Tight" }, { notes: "Good" })).toBe("Round 1: Tight\nRound 2: Good");
});

it("omits a round that has no value", () => {
  expect(formatRounds({}, { notes: "Good" })).toBe("Round 2: Good");
});
