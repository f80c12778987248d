import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/LanguageProvider";
import { usePreferencesStore } from "@/stores/AppStores";

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const lastBackupAt = usePreferencesStore((state) => state.preferences.lastBackupAt);
  if (lastBackupAt === null) return t("settings.journal.neverBackedUp");
  const date = formatTimestampDate(lastBackupAt);
  return t("settings.journal.lastBackup", { date });
}
