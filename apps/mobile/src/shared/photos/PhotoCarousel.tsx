import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { clamp } from "react-native-reanimated";

import {
  createStyles,
  NUMBER_PIN_DIAMETER,
  radii,
  sizes,
  spacing,
  Touchable,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import type { Size } from "@/domain/photoGeometry";
import { filterByFitting } from "@/domain/recordList";
import type { Marker } from "@/domain/schemas/photo";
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
  const styles = useStyles();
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
        const width = Math.min(PHOTO_HEIGHT * aspectRatio, maxPhotoWidth);
        const size = { width, height: width / aspectRatio };
        return (
          <Touchable
            key={photo.id}
            aria-label={getPhotoLabel(t("photos.viewPhoto", { number: index + 1 }), photo)}
            onPress={() =>
              navigation.navigate("PhotoViewer", { projectId, fittingId, photoId: photo.id })
            }
            style={styles.frame}
          >
            <PhotoImage fileName={photo.thumbnailUri} style={[styles.photo, size]}>
              <MarkerPins markers={photo.markers.map((marker) => clampMarker(marker, size))} />
            </PhotoImage>
            <ViewAngleLabel viewAngle={photo.viewAngle} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

/** Moves a marker near an edge inward, so that a photo of `size` does not clip its pin. */
function clampMarker(marker: Marker, size: Size): Marker {
  const insetX = NUMBER_PIN_DIAMETER / 2 / size.width;
  const insetY = NUMBER_PIN_DIAMETER / 2 / size.height;
  return {
    ...marker,
    x: clamp(marker.x, insetX, 1 - insetX),
    y: clamp(marker.y, insetY, 1 - insetY),
  };
}

const useStyles = createStyles((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  // Every frame is as tall as the tallest photo, so a wide photo is letterboxed.
  frame: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.image,
    backgroundColor: colors.track,
  },
  photo: { borderRadius: 0 },
}));
