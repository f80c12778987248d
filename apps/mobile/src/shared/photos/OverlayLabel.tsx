import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { overlayColors, radii, spacing, Text } from "@/design-system";

interface OverlayLabelProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** Text that stays legible over any photo. */
export function OverlayLabel({ text, style }: OverlayLabelProps): ReactElement {
  return (
    <View style={[styles.label, style]}>
      <Text variant="captionStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.input,
    backgroundColor: overlayColors.label,
  },
  text: { color: overlayColors.foreground },
});
