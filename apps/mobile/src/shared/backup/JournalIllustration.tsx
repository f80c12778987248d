import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, GarmentDrawing, radii, Row, spacing } from "@/design-system";

/** Three project covers, fanned out. */
export function JournalIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden justify="center" style={styles.illustration}>
      <View style={[styles.cover, styles.leftCover]}>
        <GarmentDrawing shape="trousers" width={64} color="sage" />
      </View>
      <View style={[styles.cover, styles.centerCover]}>
        <GarmentDrawing shape="dress" width={84} />
      </View>
      <View style={[styles.cover, styles.rightCover]}>
        <GarmentDrawing shape="shirt" width={64} color="slate" />
      </View>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  illustration: { paddingVertical: spacing.sm },
  cover: {
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  leftCover: { backgroundColor: colors.sageTint, transform: [{ rotate: "-8deg" }] },
  centerCover: { backgroundColor: colors.primaryTint, marginHorizontal: -spacing.md, zIndex: 1 },
  rightCover: { backgroundColor: colors.slateTint, transform: [{ rotate: "8deg" }] },
}));
