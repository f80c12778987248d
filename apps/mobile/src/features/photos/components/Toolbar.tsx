import { Children, type PropsWithChildren, type ReactElement } from "react";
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

/** Gives short and long labels the same width, and fits five buttons in 320 points. */
const MIN_BUTTON_WIDTH = 60;

/** Spaces its buttons evenly. When large text does not fit, the second half wraps as one row. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const buttons = Children.toArray(children);
  const middleIndex = Math.ceil(buttons.length / 2);
  const groups = [buttons.slice(0, middleIndex), buttons.slice(middleIndex)];
  return (
    <Row wrap style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {groups.map((group, index) => (
        <Row
          key={index}
          wrap
          justify="space-around"
          style={{ flexGrow: group.length, maxWidth: "100%" }}
        >
          {group}
        </Row>
      ))}
    </Row>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  accessibleName?: string;
  onPress: () => void;
  role?: "button" | "radio" | "switch";
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  accessibleName = label,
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
      aria-label={accessibleName}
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
    minWidth: MIN_BUTTON_WIDTH,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
  },
}));
