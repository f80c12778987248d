import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/design-system";

export function MissingPhotoState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="image-outline"
        title={t("photos.missingFile")}
        message={t("photos.missingMessage")}
      />
    </Screen>
  );
}
