import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createMarkerShape } from "@/domain/photoEdit";
import type { Photo } from "@/domain/schemas/photo";
import { PhotoImage } from "@/shared/photos/PhotoImage";

import { MissingPhotoState } from "./MissingPhotoState";
import { ZoomedPin } from "./ZoomedPin";
import { useViewerGestures, type PagingProps } from "../hooks/useViewerGestures";
import { useZoom } from "../hooks/useZoom";

interface PhotoPageProps extends PagingProps {
  photo: Photo;
  isCurrent: boolean;
  showsMarkers: boolean;
}

export function PhotoPage({
  photo,
  isCurrent,
  showsMarkers,
  ...paging
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const pageWidth = useWindowDimensions().width;
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null);
  const [isMissing, setIsMissing] = useState(false);
  const markers = showsMarkers && !isMissing ? photo.markers.map(createMarkerShape) : [];
  const zoomControls = useZoom({ aspectRatio: photo.width / photo.height, resetKey: isCurrent });
  const gesture = useViewerGestures(zoomControls, {
    ...paging,
    pageWidth,
    markers,
    onSelectMarker: setSelectedMarkerId,
  });

  const { index, scrollPosition } = paging;
  const { zoom, imageFrame, handleLayout } = zoomControls;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollPosition.get()) * pageWidth }],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={!isCurrent}
        onLayout={handleLayout}
        style={[styles.page, pageStyle]}
      >
        {isMissing ? (
          <MissingPhotoState />
        ) : (
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <PhotoImage
              isZoomable
              fileName={photo.fileUri}
              onError={() => setIsMissing(true)}
              style={styles.image}
            />
          </Animated.View>
        )}
        {markers.map((marker) => (
          <ZoomedPin
            key={marker.id}
            marker={marker}
            values={{ imageFrame }}
            isSelected={marker.id === selectedMarkerId}
            accessible
            role="img"
            aria-label={t("photos.marker.name", { number: marker.n })}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { position: "absolute", inset: 0, overflow: "hidden" },
  image: { flex: 1, borderRadius: 0, backgroundColor: "transparent", pointerEvents: "none" },
});
