import type { ReactElement, ReactNode } from "react";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { radii, spacing } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** A picture to show instead of an icon. */
  illustration?: ReactNode;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {illustration}
      {icon && (
        <StitchedCircle diameter={88}>
          <Icon name={icon} size={36} color="primary" />
        </StitchedCircle>
      )}
      <Column gap="sm" style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function StitchedCircle({
  diameter,
  children,
}: {
  diameter: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.circle, { width: diameter, height: diameter }]}
    >
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, paddingVertical: spacing.section },
  text: { maxWidth: 300 },
  actions: { minWidth: 232, maxWidth: "100%", marginTop: spacing.sm },
  circle: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
}));
