import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";

import { removeById } from "@/domain/recordList";
import type { PixelSize } from "@/services/viewCapture";

import { IMAGE_WIDTH_PX } from "../layout/cardMetrics";
import type { CardPage } from "../layout/paginateCard";
import { PageView } from "./page/PageView";

export interface RenderedPage {
  view: View;
  size: PixelSize;
}

export interface CaptureRequest {
  page: CardPage;
  /** Called once the page is laid out and each of its photos is displayed or has failed. */
  onRendered: (renderedPage: RenderedPage) => void;
}

/** Renders a page invisibly at the size of its image. */
export function CaptureTarget({ page, onRendered }: CaptureRequest): ReactElement {
  const viewRef = useRef<View>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [pendingPhotos, setPendingPhotos] = useState(() =>
    page.blocks.flatMap((block) => (block.type === "photos" ? block.row.photos : []))
  );

  useEffect(() => {
    if (!viewRef.current || !layout || pendingPhotos.length > 0) return;
    const height = Math.round((IMAGE_WIDTH_PX * layout.height) / layout.width);
    onRendered({ view: viewRef.current, size: { width: IMAGE_WIDTH_PX, height } });
  }, [layout, pendingPhotos, onRendered]);

  return (
    <View aria-hidden testID="capture-target" style={styles.container}>
      <View style={styles.page}>
        <PageView
          ref={viewRef}
          page={page}
          onLayout={(event) => setLayout(event.nativeEvent.layout)}
          onPhotoSettled={(photoId) => setPendingPhotos((photos) => removeById(photos, photoId))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    opacity: 0,
    pointerEvents: "none",
  },
  // An absolute position frees the page from the height of the screen.
  page: { position: "absolute" },
});
