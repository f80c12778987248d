import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { ScreenProps } from "@/navigation/types";
import { RestoreView } from "@/shared/backup/RestoreView";
import { useRestore } from "@/shared/backup/useRestore";
import { ScreenHeader } from "@/shared/components/ScreenHeader";

export function RestoreScreen({ navigation }: ScreenProps<"Restore">): ReactElement {
  const { t } = useTranslation();
  const [isRestored, setIsRestored] = useState(false);
  const flow = useRestore(() => setIsRestored(true));

  usePreventRemove(flow.isBusy && !isRestored, () =>
    AccessibilityInfo.announceForAccessibility(t("backup.keepOpen"))
  );

  useEffect(() => {
    if (isRestored) navigation.popToTop();
  }, [isRestored, navigation]);

  return (
    <>
      <ScreenHeader title={t("backup.restore.title")} />
      <RestoreView flow={flow} />
    </>
  );
}
