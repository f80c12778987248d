import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import type { ColorName } from "../theme/colors";
import { radii, sizes, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

type ButtonVariant = "primary" | "secondary" | "danger" | "text" | "neutral";

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "primary", background: "primaryTint" },
  danger: { foreground: "onPrimary", background: "error" },
  text: { foreground: "primary" },
  neutral: { foreground: "textSecondary" },
};

interface ButtonProps extends Pick<TouchableProps, "style" | "aria-label" | "aria-expanded"> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares a row's spare width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  isLoading = false,
  grow,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        grow && styles.grow,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant={size === "small" ? "label" : "button"} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  grow: { flexGrow: 1, flexShrink: 1 },
});
