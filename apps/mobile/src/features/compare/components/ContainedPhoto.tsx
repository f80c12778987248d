import type { ReactElement, ReactNode } from "react";

import { Column, createStyles, radii } from "@/design-system";
import type { Photo } from "@/domain/schemas/photo";
import { PhotoImage } from "@/shared/photos/PhotoImage";

interface ContainedPhotoProps {
  photo: Photo;
  aspectRatio: number;
  /** Overlays on the frame. */
  children?: ReactNode;
}

/** Fits the whole photo into a frame of `aspectRatio`, because cropping could cut off a hem. */
export function ContainedPhoto({
  photo,
  aspectRatio,
  children,
}: ContainedPhotoProps): ReactElement {
  const styles = useStyles();
  const photoRatio = photo.width / photo.height;
  const widthPercent = Math.min(1, photoRatio / aspectRatio) * 100;
  return (
    <Column align="center" justify="center" style={[styles.frame, { aspectRatio }]}>
      <PhotoImage
        fileName={photo.fileUri}
        style={{ width: `${widthPercent}%`, aspectRatio: photoRatio, borderRadius: 0 }}
      />
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: "100%",
    overflow: "hidden",
    borderRadius: radii.image,
    backgroundColor: colors.track,
  },
}));
