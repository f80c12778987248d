import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, IconButton, Row, SegmentedControl } from "@/design-system";
import { findById, patchById } from "@/domain/recordList";
import { maskSchema } from "@/domain/schemas/photo";

import { AddShapeRow } from "./AddShapeRow";
import type { PhotoEditor } from "../hooks/usePhotoEditor";

/** Where the face usually is in a photo of someone standing. */
const DEFAULT_MASK_CENTER = { x: 0.5, y: 0.14 };

export function MaskControls({ editor }: { editor: PhotoEditor }): ReactElement {
  const { t } = useTranslation();
  const mask = findById(editor.scene.masks, editor.selectedId);
  const addMask = (): void => editor.addMaskAt(DEFAULT_MASK_CENTER);
  if (!mask) {
    return (
      <AddShapeRow hint={t("photos.mask.hint")} label={t("photos.mask.add")} onPress={addMask} />
    );
  }
  return (
    <Row gap="sm">
      <Column fill>
        <SegmentedControl
          label={t("photos.mask.style")}
          options={maskSchema.shape.style.options.map((value) => ({
            value,
            label: t(`photos.mask.${value}`),
          }))}
          value={mask.style}
          onChange={(style) =>
            editor.updateEdit(({ masks }) => ({ masks: patchById(masks, mask.id, { style }) }))
          }
        />
      </Column>
      <IconButton icon="add" label={t("photos.mask.add")} onPress={addMask} />
      <IconButton
        icon="trash-outline"
        color="text"
        label={t("photos.mask.delete")}
        onPress={() => editor.deleteShape(mask.id)}
      />
    </Row>
  );
}
