import type { SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { spacing } from "@/design-system";

import { EditorImage } from "./EditorImage";
import { CropOutline, MaskOutline } from "./ShapeOutlines";
import { ZoomedPin } from "./ZoomedPin";
import { useEditorGestures } from "../hooks/useEditorGestures";
import type { PhotoEditor } from "../hooks/usePhotoEditor";
import { useShapeAccessibility } from "../hooks/useShapeAccessibility";
import { useZoom } from "../hooks/useZoom";

interface EditorCanvasProps {
  editor: PhotoEditor;
  image: SkImage;
}

export function EditorCanvas({ editor, image }: EditorCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { scene, tool, selectedId } = editor;
  const isCropping = tool === "crop";
  const zoomControls = useZoom({
    aspectRatio: scene.aspectRatio,
    // Keeps the crop handles away from the system's back gesture at the edges of the screen.
    inset: isCropping ? spacing.section : 0,
    resetKey: JSON.stringify([isCropping, scene.visibleCrop]),
  });
  const { gesture, values } = useEditorGestures(editor, zoomControls);
  const getAccessibilityProps = useShapeAccessibility(editor);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="editor-canvas" onLayout={zoomControls.handleLayout} style={styles.viewport}>
        <EditorImage image={image} scene={scene} values={values} />
        {tool === "mask" &&
          scene.masks.map((mask, index) => (
            <MaskOutline
              key={mask.id}
              shape={mask}
              values={values}
              isSelected={mask.id === selectedId}
              {...getAccessibilityProps("mask", mask, t("photos.mask.name", { number: index + 1 }))}
            />
          ))}
        {scene.markers.map((marker) => {
          const name = `${t("photos.marker.name", { number: marker.n })} ${marker.label}`.trim();
          return (
            <ZoomedPin
              key={marker.id}
              marker={marker}
              values={values}
              isSelected={marker.id === selectedId}
              {...getAccessibilityProps("marker", marker, name)}
            />
          );
        })}
        {isCropping && (
          <CropOutline
            shape={scene.cropShape}
            values={values}
            {...getAccessibilityProps("crop", scene.cropShape, t("photos.crop.frame"))}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, minHeight: "35%", overflow: "hidden" } });
