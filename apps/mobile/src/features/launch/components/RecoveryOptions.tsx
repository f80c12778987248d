import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/design-system";
import { useServices } from "@/services/DeviceServices";
import { useFileSharing } from "@/shared/backup/useFileSharing";
import { LabeledGroup } from "@/shared/components/LabeledGroup";
import { MenuRow } from "@/shared/components/MenuRow";
import { dumpStorage, shareDumps } from "@/stores/quarantine";

interface RecoveryOptionsProps {
  onRestore: () => void;
  onDeleteAll: () => void;
}

export function RecoveryOptions({ onRestore, onDeleteAll }: RecoveryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const rawData = useFileSharing(async () => shareDumps(services, [await dumpStorage(services)]));
  return (
    <LabeledGroup label={t("launch.recovery.otherOptions")}>
      <ListCard>
        <MenuRow
          icon="share-outline"
          title={t("launch.recovery.shareRawData")}
          subtitle={t("launch.recovery.shareRawDataHint")}
          isLoading={rawData.isSharing}
          onPress={rawData.startSharing}
        />
        <MenuRow
          icon="refresh-outline"
          title={t("backup.restore.title")}
          subtitle={t("launch.recovery.restoreHint")}
          onPress={onRestore}
        />
        <MenuRow
          icon="trash-outline"
          tone="error"
          title={t("backup.deleteAll.title")}
          onPress={onDeleteAll}
        />
      </ListCard>
    </LabeledGroup>
  );
}
