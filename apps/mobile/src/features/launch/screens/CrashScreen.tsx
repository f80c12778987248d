import { reloadAppAsync } from "expo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen, useAnnouncement } from "@/design-system";

import { LaunchLayout } from "../components/LaunchLayout";

export function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t("launch.crash.title"));
  return (
    <LaunchLayout>
      <Screen actions={<Button grow label={t("launch.crash.restart")} onPress={reloadAppAsync} />}>
        <EmptyState
          icon="cut-outline"
          title={t("launch.crash.title")}
          message={t("launch.crash.message")}
        />
      </Screen>
    </LaunchLayout>
  );
}
