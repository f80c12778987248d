import type { ReactElement } from "react";

import { Column, GarmentDrawing, radii, useTheme, type GarmentShape } from "@/design-system";
import type { Photo } from "@/domain/schemas/photo";
import { GARMENT_TYPES, isListKey, type GarmentType } from "@/domain/vocabulary";
import { useIsNarrowWindow } from "@/shared/hooks/useIsNarrowWindow";
import { PhotoImage } from "@/shared/photos/PhotoImage";

const COVER_ASPECT_RATIO = 7 / 9;
const NARROW_WINDOW_SCALE = 0.8;

const ILLUSTRATIONS: Record<
  GarmentType,
  { shape: GarmentShape; tone: "primary" | "sage" | "camel" | "slate" }
> = {
  dress: { shape: "dress", tone: "primary" },
  top: { shape: "top", tone: "camel" },
  shirt: { shape: "shirt", tone: "slate" },
  skirt: { shape: "skirt", tone: "camel" },
  trousers: { shape: "trousers", tone: "sage" },
  jacket: { shape: "coat", tone: "slate" },
  coat: { shape: "coat", tone: "primary" },
  vest: { shape: "top", tone: "sage" },
};

interface ProjectCoverProps {
  photo: Photo | undefined;
  garmentType: string;
  /** Scaled down in a narrow window, to leave room for the text beside the cover. */
  width: number;
}

/** A photo's thumbnail, or a drawing of the garment type when there is no photo. */
export function ProjectCover({ photo, garmentType, width }: ProjectCoverProps): ReactElement {
  const { colors } = useTheme();
  const scaledWidth = useIsNarrowWindow() ? width * NARROW_WINDOW_SCALE : width;
  const size = { width: scaledWidth, height: scaledWidth / COVER_ASPECT_RATIO };
  if (photo) return <PhotoImage fileName={photo.thumbnailUri} style={size} />;

  const { shape, tone } =
    ILLUSTRATIONS[isListKey(GARMENT_TYPES, garmentType) ? garmentType : "top"];
  return (
    <Column
      align="center"
      justify="center"
      style={{ ...size, borderRadius: radii.image, backgroundColor: colors[`${tone}Tint`] }}
    >
      <GarmentDrawing shape={shape} color={tone} width={scaledWidth * 0.8} />
    </Column>
  );
}
