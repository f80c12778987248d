import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/design-system";

import { ImportProgressOverlay } from "./ImportProgressOverlay";
import type { PhotoImportState } from "./usePhotoImport";
import { PermissionBanner } from "../components/PermissionBanner";

export function PhotoImportStatus({ state }: { state: PhotoImportState }): ReactElement | null {
  const { t } = useTranslation();
  switch (state.status) {
    case "importing":
      return <ImportProgressOverlay progress={state} />;
    case "denied":
      return <PermissionBanner message={t(`photos.denied.${state.source}`)} />;
    case "pickerFailed":
      return <Banner tone="error" message={t("photos.pickerFailed")} />;
    case "finished":
      return (
        <>
          {state.unreadableCount > 0 && (
            <Banner
              tone="error"
              message={t("photos.unreadable", { count: state.unreadableCount })}
            />
          )}
          {state.unsavedCount > 0 && (
            <Banner tone="error" message={t("photos.unsaved", { count: state.unsavedCount })} />
          )}
        </>
      );
    default:
      return null;
  }
}
