import { useTranslation } from "react-i18next";

import type { Tone } from "@/design-system";
import { toCalendarDate } from "@/domain/calendarDate";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useServices } from "@/services/DeviceServices";
import { getRemainingCount, useQuota } from "@/shared/hooks/useQuota";

export interface QuotaStatus {
  badge: { label: string; tone: Tone };
  providerName?: string;
  /** The local reset time as a sentence. Set only while the quota is known to be exhausted. */
  resetMessage?: string;
}

export function useQuotaStatus(): QuotaStatus {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { clock } = useServices();
  const { data: quota, status } = useQuota();
  const providerName = quota?.providerName;

  if (status === "pending") return { badge: { label: t("reviews.quota.loading"), tone: "info" } };
  // A cached count that cannot be refreshed may predate the reset, so it counts as unknown.
  if (status === "error") {
    return { badge: { label: t("reviews.quota.unknown"), tone: "info" }, providerName };
  }
  const count = getRemainingCount(quota);
  const label = t("reviews.request.remainingCount", { count });
  if (count > 0) return { badge: { label, tone: "primary" }, providerName };

  const resetsAt = new Date(quota.resetsAt);
  const day = toCalendarDate(resetsAt) > toCalendarDate(clock.now()) ? "tomorrow" : "today";
  return {
    badge: { label, tone: "warning" },
    providerName,
    resetMessage: t(`reviews.quota.reset.${day}`, { time: formatTime(resetsAt) }),
  };
}
