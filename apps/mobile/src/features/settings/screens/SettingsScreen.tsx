import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, ListCard, Screen, spacing, StitchLine, Text } from "@/design-system";
import { serializeExport } from "@/domain/journalExport";
import type { ScreenProps } from "@/navigation/types";
import { shareJson } from "@/services/backup/exportFiles";
import { useServices } from "@/services/DeviceServices";
import { useFileSharing } from "@/shared/backup/useFileSharing";
import { LabeledGroup } from "@/shared/components/LabeledGroup";
import { MenuRow } from "@/shared/components/MenuRow";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useStores } from "@/stores/AppStores";

import { PreferenceFields } from "../components/PreferenceFields";
import { QuarantineCard } from "../components/QuarantineCard";
import { QuotaSummary } from "../components/QuotaSummary";
import { useLastBackupText } from "../hooks/useLastBackupText";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { journalStore } = useStores();
  const lastBackupText = useLastBackupText();
  const jsonExport = useFileSharing(() => {
    const exportedAt = services.clock.now().toISOString();
    return shareJson(
      services,
      "export",
      serializeExport(journalStore.getState().journal, exportedAt)
    );
  });

  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} />
      <LabeledGroup label={t("settings.quota.section")}>
        <ListCard>
          <QuotaSummary />
          <MenuRow
            icon="shield-checkmark-outline"
            title={t("settings.notice.title")}
            subtitle={t("settings.notice.hint")}
            onPress={() => navigation.navigate("AiNotice")}
          />
        </ListCard>
      </LabeledGroup>
      <LabeledGroup label={t("settings.journal.section")}>
        <ListCard>
          <MenuRow
            icon="archive-outline"
            title={t("backup.create.title")}
            subtitle={lastBackupText}
            onPress={() => navigation.navigate("Backup")}
          />
          <MenuRow
            icon="refresh-outline"
            title={t("backup.restore.title")}
            subtitle={t("settings.journal.restoreHint")}
            onPress={() => navigation.navigate("Restore")}
          />
          <MenuRow
            icon="document-text-outline"
            title={t("settings.journal.exportJson")}
            subtitle={t("settings.journal.exportHint")}
            isLoading={jsonExport.isSharing}
            onPress={jsonExport.startSharing}
          />
        </ListCard>
        <QuarantineCard />
      </LabeledGroup>
      <LabeledGroup label={t("settings.preferences.section")}>
        <PreferenceFields />
      </LabeledGroup>
      <ListCard>
        <MenuRow
          icon="trash-outline"
          tone="error"
          title={t("backup.deleteAll.title")}
          onPress={() => navigation.navigate("DeleteAll")}
        />
      </ListCard>
      <Column gap="lg" style={styles.footer}>
        <StitchLine />
        <Column align="center">
          <Text variant="heading" color="primary">
            Basteline
          </Text>
          <Text variant="caption" color="textTertiary">
            {t("settings.version", { version: services.appVersion })}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
