import type { ReactElement } from "react";

import { Column, createStyles, Icon, radii, spacing, Text } from "@/design-system";

/** A dashed frame in the position of a photo, with the reason why there is none. */
export function PhotoPlaceholder({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.placeholder}>
      <Icon name="camera-outline" size={28} color="textTertiary" />
      <Text variant="note" color="textTertiary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
    backgroundColor: colors.fill,
  },
}));
