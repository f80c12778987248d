import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Rect,
  type SkImage,
} from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { overlayColors } from "@/design-system";
import type { Shape } from "@/domain/photoEdit";
import { mapToSource, type Crop } from "@/domain/photoGeometry";
import { createBlurFill } from "@/services/photos/drawMasks";
import { getCropTransform, getImageSize, renderCrop } from "@/services/photos/imageRendering";
import { photoColors } from "@/services/photos/photoColors";

import { NEW_MASK } from "../hooks/useEditorGestures";
import type { EditorScene } from "../hooks/usePhotoEditor";
import { useShapeFrame, type GestureValues } from "../hooks/useShapeFrame";

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
/** The preview of a blur averages a copy of the box that is scaled down to this many pixels. */
const BLUR_SAMPLE_LONG_EDGE = 64;

interface EditorImageProps {
  image: SkImage;
  scene: EditorScene;
  values: GestureValues;
}

/** Draws the photo and its masks as they will be saved, and dims what the crop leaves out. */
export function EditorImage({ image, scene, values }: EditorImageProps): ReactElement {
  const { imageFrame } = values;
  const { visibleCrop } = scene;
  const imageSize = getImageSize(image);
  const transform = useDerivedValue(() =>
    getCropTransform(imageSize, visibleCrop, imageFrame.get())
  );
  const cropFrame = useShapeFrame(scene.cropShape, values);
  return (
    <Canvas style={styles.canvas}>
      <Group clip={imageFrame}>
        <Group transform={transform}>
          <Image image={image} x={0} y={0} {...imageSize} sampling={SAMPLING} />
        </Group>
        {scene.masks.map((mask) =>
          mask.style === "blur" ? (
            <BlurMask key={mask.id} mask={mask} values={values} image={image} crop={visibleCrop} />
          ) : (
            <SolidMask key={mask.id} mask={mask} values={values} />
          )
        )}
        <SolidMask mask={NEW_MASK} values={values} />
        <Group clip={cropFrame} invertClip>
          <Rect rect={imageFrame} color={overlayColors.scrim} />
        </Group>
      </Group>
    </Canvas>
  );
}

interface MaskProps {
  mask: Shape;
  values: GestureValues;
}

function SolidMask({ mask, values }: MaskProps): ReactElement {
  return <Rect rect={useShapeFrame(mask, values)} color={photoColors.solidMask} />;
}

function BlurMask({
  mask,
  values,
  image,
  crop,
}: MaskProps & { image: SkImage; crop: Crop }): ReactElement {
  const { x, y, w, h } = mapToSource(mask, crop);
  const { quarterTurns } = crop;
  const fill = useMemo(
    () =>
      renderCrop(image, { x, y, w, h, quarterTurns }, BLUR_SAMPLE_LONG_EDGE, (surface, size) =>
        createBlurFill(surface.getCanvas(), { x: 0, y: 0, ...size })
      ),
    [image, x, y, w, h, quarterTurns]
  );
  return <Image image={fill} rect={useShapeFrame(mask, values)} fit="fill" sampling={SAMPLING} />;
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: "none" } });
