import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { ProgressBar } from "@/design-system";
import type { ImportProgress } from "@/stores/draftPhotos";

import { BusyOverlay } from "./BusyOverlay";

/** Covers the whole window, so that the editor cannot be saved or closed during an import. */
export function ImportProgressOverlay({ progress }: { progress: ImportProgress }): ReactElement {
  const { t } = useTranslation();
  const { completedCount, totalCount } = progress;
  const title = t("photos.importing", { count: totalCount });
  const overlay = (
    <BusyOverlay title={title}>
      {totalCount > 1 && (
        <ProgressBar
          label={t("photos.position", { number: completedCount + 1, total: totalCount })}
          progress={completedCount / totalCount}
        />
      )}
    </BusyOverlay>
  );
  // iOS cannot present a Modal while it is still dismissing the picker.
  if (Platform.OS === "ios") return <FullWindowOverlay>{overlay}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title}>
      {overlay}
    </Modal>
  );
}
