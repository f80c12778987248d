import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Touchable } from "@/design-system";
import type { Fitting } from "@/domain/schemas/fitting";
import type { Photo } from "@/domain/schemas/photo";
import type { AppNavigation } from "@/navigation/types";
import { ViewAngleLabel } from "@/shared/photos/ViewAngleLabel";

import { ContainedPhoto } from "./ContainedPhoto";
import { PhotoPlaceholder } from "./PhotoPlaceholder";

interface PhotoPaneProps {
  fitting: Fitting;
  photo: Photo | undefined;
  /** Whether the round has a photo of another view, for the text shown without `photo`. */
  hasOtherPhotos: boolean;
  aspectRatio: number;
}

/** One round's photo, which opens the viewer, or a note that the round has none. */
export function PhotoPane({
  fitting,
  photo,
  hasOtherPhotos,
  aspectRatio,
}: PhotoPaneProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { id: fittingId, projectId, round } = fitting;

  if (!photo) {
    const messageKey = hasOtherPhotos ? "noneOfView" : "noneInRound";
    return <PhotoPlaceholder message={t(`compare.photos.${messageKey}`, { round })} />;
  }
  return (
    <Touchable
      aria-label={t("compare.photos.open", { round })}
      onPress={() =>
        navigation.navigate("PhotoViewer", { projectId, fittingId, photoId: photo.id })
      }
    >
      <ContainedPhoto photo={photo} aspectRatio={aspectRatio}>
        <ViewAngleLabel viewAngle={photo.viewAngle} />
      </ContainedPhoto>
    </Touchable>
  );
}
