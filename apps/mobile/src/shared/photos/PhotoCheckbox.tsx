import type { ReactElement, ReactNode } from "react";

import { Column, createStyles, Icon, overlayColors, radii, Touchable } from "@/design-system";
import type { Photo } from "@/domain/schemas/photo";

import { PhotoImage } from "./PhotoImage";

const PHOTO_HEIGHT = 112;
const MAX_PHOTO_WIDTH = 240;

interface PhotoCheckboxProps {
  photo: Photo;
  label: string;
  isChecked: boolean;
  /** A photo whose file is missing cannot be selected. */
  isMissing?: boolean;
  onPress: () => void;
  /** Overlays such as marker pins. */
  children?: ReactNode;
}

/** A selectable thumbnail. It is never cropped, so the user sees everything that would be shared. */
export function PhotoCheckbox({
  photo,
  label,
  isChecked,
  isMissing,
  onPress,
  children,
}: PhotoCheckboxProps): ReactElement {
  const styles = useStyles();
  const aspectRatio = photo.width / photo.height;
  const width = Math.min(PHOTO_HEIGHT * aspectRatio, MAX_PHOTO_WIDTH);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isMissing}
      onPress={onPress}
    >
      <PhotoImage
        fileName={photo.thumbnailUri}
        isCompact={isMissing}
        style={[{ width, aspectRatio }, isMissing && styles.missingFrame]}
      >
        {children}
        {!isMissing && (
          <Column
            align="center"
            justify="center"
            style={[styles.indicator, isChecked && styles.checkedIndicator]}
          >
            {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
          </Column>
        )}
      </PhotoImage>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  missingFrame: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.textSecondary },
  indicator: {
    position: "absolute",
    top: 5,
    right: 5,
    width: 26,
    height: 26,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: overlayColors.foreground,
    backgroundColor: overlayColors.scrim,
  },
  checkedIndicator: { backgroundColor: colors.primary },
}));
