import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";

import { MarkerPins } from "./MarkerPins";
import { PhotoImage } from "./PhotoImage";
import { ViewAngleLabel } from "./ViewAngleLabel";

const PHOTO_HEIGHT = 280;

interface PhotoCarouselProps {
  records: ProjectRecords;
  fittingId: string;
}

export function PhotoCarousel({ records, fittingId }: PhotoCarouselProps): ReactElement | null {
  const photos = filterByFitting(records.photos, fittingId);
  if (photos.length === 0) return null;
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialNumToRender={3}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo }) => (
        <PhotoImage
          fileName={photo.thumbnailUri}
          style={{ height: PHOTO_HEIGHT, aspectRatio: photo.width / photo.height }}
        >
          <MarkerPins markers={photo.markers} />
          <ViewAngleLabel viewAngle={photo.viewAngle} />
        </PhotoImage>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
