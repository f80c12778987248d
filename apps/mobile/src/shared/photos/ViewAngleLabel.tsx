import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { overlayColors, radii, spacing, Text } from "@/design-system";
import type { ViewAngle } from "@/domain/schemas/photo";

/** Names a photo's view in its lower left corner. */
export function ViewAngleLabel({
  viewAngle,
}: {
  viewAngle: ViewAngle | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!viewAngle) return null;
  return (
    <View style={styles.label}>
      <Text variant="captionStrong" style={styles.text}>
        {t(`vocabulary.viewAngle.${viewAngle}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: overlayColors.label,
  },
  text: { color: overlayColors.foreground },
});
