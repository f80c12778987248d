import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Column, lightColors, overlayColors, radii, Row } from "@/design-system";
import type { CardPhoto } from "@/domain/cardContent";
import { useServices } from "@/services/DeviceServices";

import { PagePin } from "./PagePin";
import { PageText } from "./PageText";
import { INLINE_GAP, LEGEND_PIN_DIAMETER, PIN_DIAMETER, toPoints } from "../../layout/cardMetrics";
import { getAspectRatio, listLabeledMarkers, type PhotoRow } from "../../layout/photoRows";

export interface PhotoListener {
  /** Called when a photo is displayed or has failed to load. */
  onPhotoSettled?: (photoId: string) => void;
}

/** A row of photos with their pins, above the pins' labels. */
export function PagePhotos({
  row,
  onPhotoSettled,
}: PhotoListener & { row: PhotoRow }): ReactElement {
  return (
    <View>
      <Row justify="center" style={[styles.row, row.photos.length === 1 && styles.backdrop]}>
        {row.photos.map((photo) => (
          <PagePhoto
            key={photo.id}
            photo={photo}
            height={row.height}
            onPhotoSettled={onPhotoSettled}
          />
        ))}
      </Row>
      <Row align="flex-start" style={styles.row}>
        {row.photos.map((photo) => (
          <MarkerLegend key={photo.id} photo={photo} />
        ))}
      </Row>
    </View>
  );
}

function MarkerLegend({ photo }: { photo: CardPhoto }): ReactElement {
  return (
    <Column fill>
      {listLabeledMarkers(photo).map((marker) => (
        <Row key={marker.id} align="flex-start" style={styles.label}>
          <PagePin number={marker.n} diameter={LEGEND_PIN_DIAMETER} />
          <PageText variant="caption" color="textSecondary">
            {marker.label}
          </PageText>
        </Row>
      ))}
    </Column>
  );
}

interface PagePhotoProps extends PhotoListener {
  photo: CardPhoto;
  height: number;
}

function PagePhoto({ photo, height, onPhotoSettled }: PagePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  const size = { width: toPoints(height * getAspectRatio(photo)), height: toPoints(height) };

  function handleError(): void {
    setIsMissing(true);
    onPhotoSettled?.(photo.id);
  }

  if (isMissing) {
    return (
      <Column justify="center" style={[styles.backdrop, size]}>
        <PageText variant="caption" color="textSecondary" align="center">
          {t("photos.missingFile")}
        </PageText>
      </Column>
    );
  }
  return (
    <View>
      <View style={[styles.clip, size]}>
        <Image
          testID="card-photo"
          source={{ uri: photoFiles.getImageUri(photo.fileUri) }}
          // The default disk cache would keep a copy after the photo is masked or deleted.
          cachePolicy="memory"
          loading="eager"
          accessibilityLabel=""
          onDisplay={() => onPhotoSettled?.(photo.id)}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {photo.markers.map(({ id, n, x, y }) => (
        <PagePin
          key={id}
          number={n}
          diameter={PIN_DIAMETER}
          style={[styles.pin, { left: x * size.width, top: y * size.height }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: toPoints(INLINE_GAP) },
  backdrop: { borderRadius: toPoints(radii.image), backgroundColor: lightColors.camelTint },
  clip: { borderRadius: toPoints(radii.image), overflow: "hidden" },
  pin: {
    position: "absolute",
    margin: toPoints(-PIN_DIAMETER / 2),
    borderWidth: toPoints(2),
    borderColor: overlayColors.foreground,
    // Without clipping, iOS draws the border as a stretched image instead of a layer border.
    overflow: "hidden",
  },
  label: { gap: toPoints(6), marginTop: toPoints(INLINE_GAP) },
});
