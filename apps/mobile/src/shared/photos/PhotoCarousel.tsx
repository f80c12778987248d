import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { sizes, spacing, Touchable } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import type { AppNavigation } from "@/navigation/types";

import { MarkerPins } from "./MarkerPins";
import { PhotoImage } from "./PhotoImage";
import { usePhotoLabel } from "./usePhotoLabel";
import { ViewAngleLabel } from "./ViewAngleLabel";

const PHOTO_HEIGHT = 280;

interface PhotoCarouselProps {
  records: ProjectRecords;
  fittingId: string;
}

export function PhotoCarousel({ records, fittingId }: PhotoCarouselProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const getPhotoLabel = usePhotoLabel();
  const maxPhotoWidth = useWindowDimensions().width - 2 * spacing.screen;
  const projectId = records.project.id;
  const photos = filterByFitting(records.photos, fittingId);
  if (photos.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => {
        const aspectRatio = photo.width / photo.height;
        return (
          <Touchable
            key={photo.id}
            aria-label={getPhotoLabel(t("photos.viewPhoto", { number: index + 1 }), photo)}
            onPress={() =>
              navigation.navigate("PhotoViewer", { projectId, fittingId, photoId: photo.id })
            }
            style={styles.touchTarget}
          >
            <PhotoImage
              fileName={photo.thumbnailUri}
              style={{ width: Math.min(PHOTO_HEIGHT * aspectRatio, maxPhotoWidth), aspectRatio }}
            >
              <MarkerPins markers={photo.markers} />
              <ViewAngleLabel viewAngle={photo.viewAngle} />
            </PhotoImage>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
});
