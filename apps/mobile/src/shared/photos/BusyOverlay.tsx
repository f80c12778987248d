import type { PropsWithChildren, ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import {
  Column,
  createStyles,
  overlayColors,
  radii,
  Row,
  spacing,
  Text,
  useAnnouncement,
  useTheme,
} from "@/design-system";

/** Dims its parent and intercepts its touches while photo files are written. */
export function BusyOverlay({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Column gap="lg" style={styles.panel}>
        <Row gap="md">
          <ActivityIndicator color={colors.primary} aria-hidden />
          <Text variant="heading">{title}</Text>
        </Row>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { padding: spacing.screen, backgroundColor: overlayColors.scrim },
  panel: {
    minWidth: 240,
    maxWidth: "100%",
    padding: spacing.section,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
