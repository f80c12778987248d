import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Card,
  CheckboxRow,
  Column,
  EmptyState,
  Icon,
  ListCard,
  Row,
  Screen,
  StitchLine,
  Text,
} from "@/design-system";
import { listJournalPhotos, type Journal } from "@/domain/journal";
import { JournalCounts } from "@/shared/backup/JournalCounts";
import { JournalIllustration } from "@/shared/backup/JournalIllustration";
import { TransferProgress } from "@/shared/backup/TransferProgress";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { ScreenIntro } from "@/shared/components/ScreenIntro";
import { useJournalStore } from "@/stores/AppStores";

import { useBackup } from "../hooks/useBackup";
import { useLastBackupText } from "../hooks/useLastBackupText";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const journal = useJournalStore((state) => state.journal);
  return (
    <>
      <ScreenHeader title={t("backup.create.screenTitle")} />
      {journal.size > 0 ? (
        <BackupForm journal={journal} />
      ) : (
        <Screen>
          <EmptyState
            icon="archive-outline"
            title={t("backup.create.emptyTitle")}
            message={t("backup.create.emptyMessage")}
          />
        </Screen>
      )}
    </>
  );
}

function BackupForm({ journal }: { journal: Journal }): ReactElement {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText();
  const { isWriting, percent, errorMessage, startBackup, cancelBackup } = useBackup();
  const [includesOriginals, setIncludesOriginals] = useState(false);
  const originalCount = listJournalPhotos(journal).filter(
    (photo) => photo.originalFileUri !== null
  ).length;

  const actions = isWriting ? (
    <>
      <TransferProgress label={t("backup.create.writing")} percent={percent} />
      <Button grow variant="secondary" label={t("common.cancel")} onPress={cancelBackup} />
    </>
  ) : (
    <Column fill gap="sm">
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <Button label={t("backup.create.start")} onPress={() => startBackup(includesOriginals)} />
    </Column>
  );

  return (
    <Screen actions={actions}>
      <JournalIllustration />
      <ScreenIntro
        align="center"
        title={t("backup.create.headline")}
        message={t("backup.create.message")}
      />
      <Card>
        <JournalCounts journal={journal} />
        <StitchLine />
        <Row gap="sm" justify="center">
          <Icon name="time-outline" size={18} color="textTertiary" />
          <Text variant="note" color="textSecondary">
            {lastBackupText}
          </Text>
        </Row>
      </Card>
      {originalCount > 0 && (
        <ListCard>
          <CheckboxRow
            title={t("backup.create.originals")}
            subtitle={t("backup.create.originalsHint", { count: originalCount })}
            value={includesOriginals}
            isDisabled={isWriting}
            onChange={setIncludesOriginals}
          />
        </ListCard>
      )}
      <Banner icon="lock-open-outline" message={t("backup.create.privacy")} />
    </Screen>
  );
}
