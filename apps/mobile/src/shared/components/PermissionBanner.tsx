import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, useAnnouncement } from "@/design-system";
import { useServices } from "@/services/DeviceServices";

/** Explains a denied permission and links to the system settings. */
export function PermissionBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  useAnnouncement(message);
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      message={message}
      action={{ label: t("common.openSettings"), onPress: systemSettings.openAppSettings }}
    />
  );
}
