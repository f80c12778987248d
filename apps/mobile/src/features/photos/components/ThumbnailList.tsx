import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";

import { createStyles, radii, sizes, spacing, Touchable } from "@/design-system";
import type { Photo } from "@/domain/schemas/photo";
import { PhotoImage } from "@/shared/photos/PhotoImage";
import { usePhotoLabel } from "@/shared/photos/usePhotoLabel";

const ITEM_SIZE = sizes.button;

interface ThumbnailListProps {
  photos: readonly Photo[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
}

/** Shows where the current photo is in its round, and changes photo without a swipe. */
export function ThumbnailList({
  photos,
  currentIndex,
  onIndexChange,
}: ThumbnailListProps): ReactElement {
  const { t } = useTranslation();
  const getPhotoLabel = usePhotoLabel();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const itemCenter = spacing.lg + (currentIndex + 0.5) * ITEM_SIZE;
  const scrollOffset = Math.max(0, itemCenter - useWindowDimensions().width / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={getPhotoLabel(t("photos.photoNumber", { number: index + 1 }), photo)}
          aria-checked={index === currentIndex}
          onPress={() => onIndexChange(index)}
          style={[styles.item, index === currentIndex && styles.currentItem]}
        >
          <PhotoImage isCompact fileName={photo.thumbnailUri} style={styles.thumbnail} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.lg },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.image,
    borderColor: "transparent",
  },
  currentItem: { borderColor: colors.primary },
  thumbnail: { flex: 1, borderRadius: radii.image - spacing.xs },
}));
