import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row, Text } from "@/design-system";

interface SuggestionHeaderProps {
  title: string;
  subtitle: string;
  isMuted?: boolean;
  /** Moves below a title that needs the full width. */
  trailing: ReactNode;
}

export function SuggestionHeader({
  title,
  subtitle,
  isMuted,
  trailing,
}: SuggestionHeaderProps): ReactElement {
  return (
    <Row wrap gap="sm" justify="space-between">
      <Column style={styles.text}>
        <Text variant="bodyStrong" color={isMuted ? "textTertiary" : "text"}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
