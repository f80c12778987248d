import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, IconButton, Row, SegmentedControl } from "@/design-system";
import { fitCropToAspectRatio, FULL_CROP, type Size } from "@/domain/photoGeometry";

import type { PhotoEditor } from "../hooks/usePhotoEditor";

const PORTRAIT_ASPECT_RATIO = 3 / 4;
const ASPECT_RATIO_NAMES = ["free", "portrait"] as const;

interface CropControlsProps {
  editor: PhotoEditor;
  sourceSize: Size;
}

export function CropControls({
  editor: { edit, updateEdit },
  sourceSize,
}: CropControlsProps): ReactElement {
  const { t } = useTranslation();

  function lockAspectRatio(isAspectRatioLocked: boolean): void {
    updateEdit(({ crop }) => ({
      isAspectRatioLocked,
      crop: isAspectRatioLocked
        ? fitCropToAspectRatio(crop, sourceSize, PORTRAIT_ASPECT_RATIO)
        : crop,
    }));
  }

  /** The frame turns with the photo, so a 3:4 frame stops being 3:4. */
  function rotatePhoto(): void {
    updateEdit(({ crop }) => ({
      isAspectRatioLocked: false,
      crop: { ...crop, quarterTurns: (crop.quarterTurns + 1) % 4 },
    }));
  }

  return (
    <Row gap="sm">
      <Column fill>
        <SegmentedControl
          label={t("photos.crop.aspectRatio")}
          options={ASPECT_RATIO_NAMES.map((value) => ({ value, label: t(`photos.crop.${value}`) }))}
          value={edit.isAspectRatioLocked ? "portrait" : "free"}
          onChange={(value) => lockAspectRatio(value === "portrait")}
        />
      </Column>
      <IconButton icon="refresh-outline" label={t("photos.crop.rotate")} onPress={rotatePhoto} />
      <Button
        variant="neutral"
        size="small"
        label={t("photos.crop.reset")}
        onPress={() => updateEdit(() => ({ crop: FULL_CROP, isAspectRatioLocked: false }))}
      />
    </Row>
  );
}
