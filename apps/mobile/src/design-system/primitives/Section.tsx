import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { LabeledAction } from "./Banner";
import { Button } from "./Button";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { spacing } from "../theme/tokens";

interface SectionProps {
  title: string;
  /** A short status beside the title. */
  detail?: string;
  action?: LabeledAction;
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="primary">
            {detail}
          </Text>
        )}
        {action && <Button {...action} variant="text" size="small" style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  // Keeps the 44-point touch target from widening the gaps around the title.
  action: { marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
});
