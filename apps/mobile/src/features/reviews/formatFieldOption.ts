import type { TFunction } from "i18next";

import { formatLength } from "@/domain/length";
import type { FittingFields } from "@/domain/reviewFields";
import type { FieldOption } from "@/domain/reviewSelection";
import { joinDetails, type Formatters } from "@/i18n/formatters";

/** Returns the option's request data as text. Rounds are named only where their values differ. */
export function formatFieldOption(
  option: FieldOption,
  t: TFunction,
  formatters: Formatters
): string {
  const roundTexts = option.values.map(({ round, fields }) => ({
    round,
    text: formatFields(fields, t, formatters),
  }));
  const firstText = roundTexts[0]?.text ?? "";
  if (roundTexts.every(({ text }) => text === firstText)) return firstText;
  return roundTexts
    .filter(({ text }) => text !== "")
    .map(({ round, text }) => t("reviews.request.roundPrefix", { round }) + text)
    .join("\n");
}

function formatFields(fields: FittingFields, t: TFunction, formatters: Formatters): string {
  const { language, formatGarmentType, formatBodyArea, formatMeasurementLabel } = formatters;
  const { fabrics = [], photoDetails = [], issues = [], history = [], measurements = [] } = fields;
  const markers = photoDetails.flatMap((photoDetail) => photoDetail.markers ?? []);
  const lines = [
    joinDetails([formatGarmentType(fields.garmentType ?? ""), fields.sizeCut]),
    fields.patternSource,
    formatList(fabrics, ({ name, fiber, weight, stretchPct }) =>
      joinDetails([name, fiber, weight, formatters.formatStretch(stretchPct)])
    ),
    fields.patternChanges,
    joinDetails(markers.map(({ number, label }) => `${number} ${label}`.trim())),
    formatList(issues, ({ title, area = "", status, description }) =>
      joinDetails([title, formatBodyArea(area), t(`vocabulary.issueStatus.${status}`), description])
    ),
    formatList(history, ({ change, issueTitle, result, isReverted }) =>
      joinDetails([
        change,
        issueTitle,
        result && t(`vocabulary.followUpResult.${result}`),
        isReverted && t("reviews.request.reverted"),
      ])
    ),
    joinDetails(
      measurements.map(
        ({ label, value, unit }) =>
          `${formatMeasurementLabel(label)} ${formatLength(value, unit, language)}`
      )
    ),
    fields.notes,
  ];
  return lines.filter(Boolean).join("\n");
}

/** Puts each item on its own line, after a bullet if there are several. */
function formatList<Item>(items: readonly Item[], formatItem: (item: Item) => string): string {
  const prefix = items.length > 1 ? "• " : "";
  return items.map((item) => prefix + formatItem(item)).join("\n");
}
