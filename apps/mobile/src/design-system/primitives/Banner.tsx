import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "../theme/colors";
import { radii, sizes, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { useAnnouncement } from "../useAnnouncement";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  /** A banner of tone "error" is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

export function Banner({ message, tone = "info", icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isError = tone === "error";
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon
        name={icon ?? (isError ? "alert-circle" : "information-circle-outline")}
        size={18}
        color={tone}
      />
      <Column fill align="flex-start">
        <Text variant="note" color={tone} role={isError ? "alert" : undefined}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.input, padding: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: "underline" },
});
