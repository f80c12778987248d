import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import type { ColorName } from "../theme/colors";
import { radii, sizes } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** "secondary" matches a secondary Button beside it. */
  variant?: "plain" | "secondary";
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "primary",
  variant = "plain",
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.button },
  plain: { width: sizes.touchTarget, minHeight: sizes.touchTarget },
  secondary: { width: sizes.button, minHeight: sizes.button, backgroundColor: colors.primaryTint },
}));
