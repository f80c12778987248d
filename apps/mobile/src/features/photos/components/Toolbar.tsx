import type { PropsWithChildren, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  createStyles,
  Icon,
  playHaptic,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconName,
} from "@/design-system";

export function Toolbar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Row wrap style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {children}
    </Row>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "switch";
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  role = "button",
  isChecked,
  isDisabled,
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  const color = isChecked ? "primary" : "textSecondary";
  function handlePress(): void {
    playHaptic();
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant={isChecked ? "captionStrong" : "caption"} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minWidth: 64,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    paddingHorizontal: 2,
  },
}));
