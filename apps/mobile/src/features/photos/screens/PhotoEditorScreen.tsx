import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/design-system";
import type { PhotoEdit } from "@/domain/photoEdit";
import { filterByFitting, findById, removeById } from "@/domain/recordList";
import type { ScreenProps } from "@/navigation/types";
import { useServices } from "@/services/DeviceServices";
import { useStores } from "@/stores/AppStores";
import { listProjectPhotos, savePhotoEdit } from "@/stores/photoEditActions";

import { EditorPlaceholder } from "../components/EditorPlaceholder";
import { EditorWorkspace } from "../components/EditorWorkspace";
import { useEditSource } from "../hooks/useEditSource";

export function PhotoEditorScreen({ navigation, route }: ScreenProps<"PhotoEditor">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const { projectId, photoId, tool = "crop" } = route.params;
  // Read once: saving replaces the record and its files while this screen is still closing.
  const [photos] = useState(() => listProjectPhotos(stores, projectId));
  const source = useEditSource(findById(photos, photoId));
  if (source.status !== "ready")
    return <EditorPlaceholder isLoading={source.status === "loading"} />;

  const { photo, image } = source;
  const otherPhotos = removeById(filterByFitting(photos, photo.fittingId), photo.id);

  async function saveEdit(edit: PhotoEdit): Promise<void> {
    await savePhotoEdit(stores, services, { projectId, photo, edit });
    navigation.goBack();
    showToast({ message: t("photos.editor.saved") });
  }

  return (
    <EditorWorkspace
      photo={photo}
      image={image}
      otherMarkers={otherPhotos.flatMap(({ markers }) => markers)}
      initialTool={tool}
      onSave={saveEdit}
    />
  );
}
