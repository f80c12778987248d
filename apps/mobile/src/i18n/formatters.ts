import type { TFunction } from "i18next";

import { parseCalendarDate, toCalendarDate } from "@/domain/calendarDate";
import type { Language } from "@/domain/fields";
import { formatLength } from "@/domain/length";
import type { Alteration } from "@/domain/schemas/alteration";
import { BODY_AREAS, GARMENT_TYPES, isListKey, MEASUREMENT_LABELS } from "@/domain/vocabulary";

export type AlterationAmount = Pick<
  Alteration,
  "direction" | "amount" | "amountUnit" | "isApproximate"
>;

/** Turns stored values into text of one language. The user's own words pass through unchanged. */
export interface Formatters {
  language: Language;
  /** "8 Jan 2027" for a YYYY-MM-DD date. */
  formatDate: (calendarDate: string) => string;
  /** "Today", "Yesterday", "28 Dec", or with the year when more than six months from `now`. */
  formatRecentDate: (calendarDate: string, now: Date) => string;
  /** The local date of an ISO timestamp, like formatDate. */
  formatTimestampDate: (timestamp: string) => string;
  /** The local time of day, such as "16:00". */
  formatTime: (instant: Date) => string;
  /** "Round 2", or "Before round 1" without a round. */
  formatRound: (round: number | null | undefined) => string;
  /** "20% stretch", "No stretch", or an empty string if the stretch is unknown. */
  formatStretch: (stretchPct: number | null | undefined) => string;
  formatGarmentType: (garmentType: string) => string;
  formatBodyArea: (area: string) => string;
  formatMeasurementLabel: (label: string) => string;
  /** "Raise about 4 cm", or an empty string without a direction and an amount. */
  formatAmount: (alteration: AlterationAmount) => string;
  /** "Hip · Left only · Per seam", with only the parts that are set. */
  formatPlacement: (alteration: Pick<Alteration, "area" | "bodySide" | "amountBasis">) => string;
}

const DATE_LOCALES: Record<Language, string> = { en: "en-GB", zh: "zh-CN" };
const SIX_MONTHS_MS = 183 * 24 * 60 * 60 * 1000;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function createFormatters(t: TFunction, language: Language): Formatters {
  const locale = DATE_LOCALES[language];
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
  const dayFormat = new Intl.DateTimeFormat(locale, { day: "numeric", month: "short" });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: "2-digit", minute: "2-digit" });

  function formatBodyArea(area: string): string {
    return isListKey(BODY_AREAS, area) ? t(`vocabulary.bodyArea.${area}`) : area;
  }

  return {
    language,
    formatDate: (calendarDate) => dateFormat.format(parseCalendarDate(calendarDate)),
    formatRecentDate(calendarDate, now) {
      const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
      if (calendarDate === toCalendarDate(now)) return t("common.today");
      if (calendarDate === toCalendarDate(yesterday)) return t("common.yesterday");
      const date = parseCalendarDate(calendarDate);
      const isRecent = Math.abs(now.getTime() - date.getTime()) < SIX_MONTHS_MS;
      return (isRecent ? dayFormat : dateFormat).format(date);
    },
    formatTimestampDate: (timestamp) => dateFormat.format(new Date(timestamp)),
    formatTime: (instant) => timeFormat.format(instant),
    formatRound: (round) =>
      round ? t("vocabulary.round", { round }) : t("vocabulary.beforeFirstRound"),
    formatStretch(percent) {
      if (percent === 0) return t("vocabulary.noStretch");
      return percent ? t("vocabulary.stretchPercent", { percent }) : "";
    },
    formatGarmentType: (garmentType) =>
      isListKey(GARMENT_TYPES, garmentType)
        ? t(`vocabulary.garmentType.${garmentType}`)
        : garmentType,
    formatBodyArea,
    formatMeasurementLabel: (label) =>
      isListKey(MEASUREMENT_LABELS, label) ? t(`vocabulary.measurementLabel.${label}`) : label,
    formatAmount({ direction, amount, amountUnit, isApproximate }) {
      const directionText = direction ? t(`vocabulary.direction.${direction}`) : "";
      if (amount === null) return directionText;
      const length = formatLength(amount, amountUnit, language);
      const key = isApproximate ? "vocabulary.approximateAmount" : "vocabulary.exactAmount";
      return t(key, { direction: directionText, length }).trim();
    },
    formatPlacement: ({ area, bodySide, amountBasis }) =>
      joinDetails([
        formatBodyArea(area),
        bodySide && t(`vocabulary.bodySide.${bodySide}`),
        amountBasis && t(`vocabulary.amountBasis.${amountBasis}`),
      ]),
  };
}
