import type { TFunction } from "i18next";

/** Names the round at which an alteration was made. Null means before round 1. */
export function formatRound(t: TFunction, round: number | null): string {
  return round === null ? t("vocabulary.beforeFirstRound") : t("vocabulary.round", { round });
}
