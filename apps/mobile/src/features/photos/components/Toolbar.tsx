import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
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

/** Below 100, so that one long label does not make the row wrap. */
const EVENLY_SHARED_WIDTH_PERCENT = 92;

/** Spaces its buttons evenly, and wraps them when large text does not fit. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const minWidth = `${EVENLY_SHARED_WIDTH_PERCENT / Children.count(children)}%` as const;
  return (
    <Row wrap style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {Children.map(children, (button) => (
        <View style={{ flexGrow: 1, minWidth }}>{button}</View>
      ))}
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
    alignItems: "center",
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    paddingHorizontal: 2,
  },
}));
