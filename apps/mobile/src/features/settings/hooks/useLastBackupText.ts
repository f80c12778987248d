import { useTranslation } from "react-i18next";

import { toCalendarDate } from "@/domain/calendarDate";
import { useFormatters } from "@/i18n/LanguageProvider";
import { usePreferencesStore } from "@/stores/AppStores";

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastBackupAt = usePreferencesStore((state) => state.preferences.lastBackupAt);
  if (lastBackupAt === null) return t("settings.journal.neverBackedUp");
  const date = formatDate(toCalendarDate(new Date(lastBackupAt)));
  return t("settings.journal.lastBackup", { date });
}
