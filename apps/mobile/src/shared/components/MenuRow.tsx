import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Column, Icon, ListRow, radii, useTheme, type IconName, type Tone } from "@/design-system";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

interface MenuRowProps extends IconTileProps {
  title: string;
  subtitle?: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** A row of a ListCard that opens a screen or starts an action. */
export function MenuRow({ icon, tone, isLoading = false, ...props }: MenuRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      titleColor={tone === "error" ? "error" : "text"}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        isLoading ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        )
      }
      isDisabled={isLoading}
      {...props}
    />
  );
}

export function IconTile({ icon, tone = "primary" }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: radii.input },
});
