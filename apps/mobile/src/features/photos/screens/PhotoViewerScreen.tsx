import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "@/design-system";
import { deletePhotos } from "@/domain/photos";
import { filterByFitting } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { CloseScreen } from "@/shared/components/CloseScreen";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useRecordDeletion } from "@/shared/hooks/useRecordDeletion";
import { useProjectRecords } from "@/stores/AppStores";

import { MarkerList } from "../components/MarkerList";
import { PhotoPager } from "../components/PhotoPager";
import { ThumbnailList } from "../components/ThumbnailList";
import { Toolbar, ToolbarButton } from "../components/Toolbar";

export function PhotoViewerScreen({ navigation, route }: ScreenProps<"PhotoViewer">): ReactElement {
  const { t } = useTranslation();
  const { projectId, fittingId, photoId } = route.params;
  const records = useProjectRecords(projectId);
  const requestDeletion = useRecordDeletion(projectId);
  const photos = filterByFitting(records?.photos ?? [], fittingId);
  const [selectedIndex, setSelectedIndex] = useState(photos.findIndex(({ id }) => id === photoId));
  const [showsMarkers, setShowsMarkers] = useState(true);
  const currentIndex = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[currentIndex];
  if (!records || !photo) return <CloseScreen />;

  function deletePhoto(id: string): Promise<void> {
    return requestDeletion({
      title: t("photos.viewer.deleteTitle"),
      message: t("photos.remove.message"),
      confirmLabel: t("photos.viewer.deleteConfirm"),
      successMessage: t("photos.viewer.deleted"),
      update: (current) => deletePhotos(current, [id]),
    });
  }

  const position = t("photos.position", { number: currentIndex + 1, total: photos.length });
  const viewName = photo.viewAngle && t(`vocabulary.viewAngle.${photo.viewAngle}`);
  const editorParams = { projectId, photoId: photo.id };
  const paging = { photos, currentIndex, onIndexChange: setSelectedIndex };
  return (
    <Column fill gap="sm">
      <ScreenHeader title={viewName ? `${viewName} · ${position}` : position} />
      <PhotoPager {...paging} showsMarkers={showsMarkers} />
      <MarkerList key={photo.id} records={records} photo={photo} />
      {photos.length > 1 && <ThumbnailList {...paging} />}
      <Toolbar>
        <ToolbarButton
          role="switch"
          icon={showsMarkers ? "location" : "location-outline"}
          label={t("photos.editor.tool.marker")}
          accessibleName={t("photos.viewer.showMarkers")}
          isChecked={showsMarkers}
          onPress={() => setShowsMarkers(!showsMarkers)}
        />
        <ToolbarButton
          icon="eye-off-outline"
          label={t("photos.editor.tool.mask")}
          onPress={() => navigation.navigate("PhotoEditor", { ...editorParams, tool: "mask" })}
        />
        <ToolbarButton
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => navigation.navigate("PhotoEditor", editorParams)}
        />
        <ToolbarButton
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => deletePhoto(photo.id)}
        />
      </Toolbar>
    </Column>
  );
}
