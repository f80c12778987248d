import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";

import { motion } from "@/design-system";
import type { Photo } from "@/domain/schemas/photo";

import { PhotoPage } from "./PhotoPage";

interface PhotoPagerProps {
  photos: readonly Photo[];
  currentIndex: number;
  showsMarkers: boolean;
  onIndexChange: (index: number) => void;
}

/** Mounts only the current photo and its neighbours, since each is decoded at full size. */
export function PhotoPager({ photos, currentIndex, ...pageProps }: PhotoPagerProps): ReactElement {
  const scrollPosition = useSharedValue(currentIndex);
  useEffect(() => {
    scrollPosition.set(withTiming(currentIndex, { duration: motion.durationMs }));
  }, [scrollPosition, currentIndex]);

  return (
    <View style={styles.pager}>
      {photos.map(
        (photo, index) =>
          Math.abs(index - currentIndex) <= 1 && (
            <PhotoPage
              key={photo.fileUri}
              photo={photo}
              index={index}
              pageCount={photos.length}
              isCurrent={index === currentIndex}
              scrollPosition={scrollPosition}
              {...pageProps}
            />
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: "hidden" } });
