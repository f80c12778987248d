import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import type { ColorName } from "../theme/colors";
import { sizes, spacing } from "../theme/tokens";

export interface ListRowProps extends Pick<TouchableProps, "role" | "aria-checked"> {
  title: string;
  subtitle?: string;
  /** Shortens the subtitle to this many lines. */
  subtitleLineCount?: number;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle = "",
  subtitleLineCount,
  titleColor,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column fill style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== "" && (
          <Text variant="caption" color="textTertiary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: sizes.input,
    paddingVertical: 10,
  },
  // Wide trailing content wraps to its own line instead of squeezing the title.
  text: { minWidth: "45%" },
});
