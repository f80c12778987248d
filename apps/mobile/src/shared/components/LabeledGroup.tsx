import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, spacing, Text } from "@/design-system";

export function LabeledGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Column gap="sm" style={styles.group}>
      <Text variant="overline" color="textTertiary" role="heading">
        {label}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: spacing.sm } });
