import type { ReactElement } from "react";
import { View } from "react-native";

import { Column } from "./Stack";
import { Text } from "./Text";
import { radii } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <Text variant="note" color="textSecondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.track },
  bar: { height: 6, borderRadius: radii.full, backgroundColor: colors.primary },
}));
