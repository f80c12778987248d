import { createI18n } from "../createI18n";
import { createFormatters } from "../formatters";

it.each([
  ["2027-01-01", "Today"],
  ["2026-12-31", "Yesterday"],
  ["2026-12-28", "28 Dec"],
  ["2026-01-05", "5 Jan 2026"],
])("formats %s on 1 January 2027 as %s", (calendarDate, expectedText) => {
  const { formatRecentDate } = createFormatters(createI18n("en").t, "en");

  expect(formatRecentDate(calendarDate, new Date(2027, 0, 1, 0, 30))).toBe(expectedText);
});

it.each([
  ["en", "Raise about 4 cm"],
  ["zh", "抬高约 4 厘米"],
] as const)("formats an approximate amount in %s", (language, expectedText) => {
  const { formatAmount } = createFormatters(createI18n(language).t, language);

  expect(
    formatAmount({ direction: "raise", amount: 4, amountUnit: "cm", isApproximate: true })
  ).toBe(expectedText);
});
