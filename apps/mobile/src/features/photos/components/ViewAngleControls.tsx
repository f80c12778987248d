import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/design-system";
import { viewAngleSchema } from "@/domain/schemas/photo";

import type { PhotoEditor } from "../hooks/usePhotoEditor";

/** The tag is optional, so pressing the selected chip clears it. */
export function ViewAngleControls({ editor }: { editor: PhotoEditor }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup layout="scroll">
      {viewAngleSchema.options.map((viewAngle) => {
        const isSelected = viewAngle === editor.edit.viewAngle;
        return (
          <Chip
            key={viewAngle}
            label={t(`vocabulary.viewAngle.${viewAngle}`)}
            isSelected={isSelected}
            onPress={() => editor.updateEdit(() => ({ viewAngle: isSelected ? null : viewAngle }))}
          />
        );
      })}
    </ChipGroup>
  );
}
