import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, createStyles, Icon, radii, spacing, Text, Touchable } from "@/design-system";
import type { Fitting } from "@/domain/schemas/fitting";
import type { Photo } from "@/domain/schemas/photo";
import type { AppNavigation } from "@/navigation/types";
import { ViewAngleLabel } from "@/shared/photos/ViewAngleLabel";

import { ContainedPhoto } from "./ContainedPhoto";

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
  const styles = useStyles();
  const { id: fittingId, projectId, round } = fitting;

  if (!photo) {
    return (
      <Column gap="sm" align="center" justify="center" style={styles.placeholder}>
        <Icon name="camera-outline" size={28} color="textTertiary" />
        <Text variant="note" color="textTertiary" align="center">
          {t(hasOtherPhotos ? "compare.photos.noneOfView" : "compare.photos.noneInRound", {
            round,
          })}
        </Text>
      </Column>
    );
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

const useStyles = createStyles((colors) => ({
  placeholder: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
    backgroundColor: colors.fill,
  },
}));
