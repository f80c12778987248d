import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, ListCard, useConfirmation, useToast } from "@/design-system";
import { useServices } from "@/services/DeviceServices";
import { useFileSharing } from "@/shared/backup/useFileSharing";
import { MenuRow } from "@/shared/components/MenuRow";
import {
  deleteQuarantine,
  hasQuarantine,
  readQuarantinedDumps,
  shareDumps,
} from "@/stores/quarantine";

/** Shown only after a restore has replaced an unreadable journal. */
export function QuarantineCard(): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const services = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: isPresent = false, refetch } = useQuery({
    queryKey: ["quarantine"],
    queryFn: () => hasQuarantine(services),
    networkMode: "always",
  });
  const { isSharing, startSharing } = useFileSharing(async () =>
    shareDumps(services, await readQuarantinedDumps(services))
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("settings.quarantine.confirmTitle"),
      message: t("settings.quarantine.confirmMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteQuarantine(services).catch(() =>
      showToast({ message: t("backup.deleteAll.failed"), isError: true })
    );
    await refetch();
  }

  if (!isPresent) return null;
  return (
    <>
      <ListCard>
        <MenuRow
          icon="medkit-outline"
          tone="warning"
          title={t("settings.quarantine.title")}
          subtitle={t("settings.quarantine.hint")}
          isLoading={isSharing}
          onPress={() => setIsMenuOpen(true)}
        />
      </ListCard>
      {isMenuOpen && (
        <ActionSheet
          title={t("settings.quarantine.title")}
          actions={[
            {
              label: t("launch.recovery.shareRawData"),
              icon: "share-outline",
              onPress: startSharing,
            },
            {
              label: t("settings.quarantine.delete"),
              icon: "trash-outline",
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
