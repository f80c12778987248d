import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/design-system";

import type { PhotoImportState } from "./usePhotoImport";
import { PermissionBanner } from "../components/PermissionBanner";

export function PhotoImportBanner({ state }: { state: PhotoImportState }): ReactElement | null {
  const { t } = useTranslation();
  switch (state.status) {
    case "denied":
      return <PermissionBanner message={t(`photos.denied.${state.source}`)} />;
    case "unreadable":
      return (
        <Banner tone="error" message={t("photos.unreadable", { count: state.failureCount })} />
      );
    case "pickerFailed":
      return <Banner tone="error" message={t("photos.pickerFailed")} />;
    default:
      return null;
  }
}
