import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, ListRow, Text } from "@/design-system";

import type { AlterationLine } from "./useAlterationLines";

interface AlterationLineRowProps {
  line: AlterationLine;
  /** Sets the amount apart from those that the user should apply. */
  isMuted?: boolean;
}

export function AlterationLineRow({ line, isMuted }: AlterationLineRowProps): ReactElement {
  const { description, amount, qualifier, details, isStruckThrough } = line;
  return (
    <View accessible>
      <ListRow
        title={description}
        subtitle={details.join("\n")}
        trailing={
          <Column align="flex-end" style={styles.figure}>
            <Text
              variant="bodyStrong"
              color={isMuted || isStruckThrough ? "textTertiary" : "primary"}
              align="right"
              style={isStruckThrough && styles.struckThrough}
            >
              {amount}
            </Text>
            {qualifier !== "" && (
              <Text variant="captionStrong" color="textSecondary" align="right">
                {qualifier}
              </Text>
            )}
          </Column>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: "100%", marginLeft: "auto" },
  struckThrough: { textDecorationLine: "line-through" },
});
