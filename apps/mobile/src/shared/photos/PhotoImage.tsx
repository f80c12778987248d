import { Image } from "expo-image";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Column, createStyles, Icon, radii, Text } from "@/design-system";
import { useServices } from "@/services/DeviceServices";

interface PhotoImageProps {
  /** A photo's thumbnailUri in lists, or its fileUri where it is shown large. */
  fileName: string;
  style: StyleProp<ViewStyle>;
  /** Shows the whole photo, decoded at its full resolution. */
  isZoomable?: boolean;
  /** For a frame too small for text: a missing file shows only an icon. */
  isCompact?: boolean;
  /** Runs when the file cannot be loaded. */
  onError?: () => void;
  /** Overlays such as a view label. */
  children?: ReactNode;
}

/** Fills a rounded frame with a stored photo, or says that its file is missing. */
export function PhotoImage({
  fileName,
  style,
  isZoomable = false,
  isCompact = false,
  onError,
  children,
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const styles = useStyles();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  function handleError(): void {
    setFailedFileName(fileName);
    onError?.();
  }

  return (
    <Column align="center" justify="center" style={[styles.frame, style]}>
      {failedFileName === fileName ? (
        <>
          <Icon name="image-outline" color="textTertiary" />
          {!isCompact && (
            <Text variant="caption" color="textTertiary" align="center">
              {t("photos.missingFile")}
            </Text>
          )}
        </>
      ) : (
        <Image
          source={{ uri: photoFiles.getImageUri(fileName) }}
          recyclingKey={fileName}
          contentFit={isZoomable ? "contain" : "cover"}
          allowDownscaling={!isZoomable}
          // The default disk cache would keep a copy after the photo is masked or deleted.
          cachePolicy="memory"
          accessibilityLabel=""
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: "hidden", borderRadius: radii.image, backgroundColor: colors.fill },
}));
