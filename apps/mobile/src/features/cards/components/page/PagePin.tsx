import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { overlayColors } from "@/design-system";

import { PageText } from "./PageText";
import { toPoints } from "../../layout/cardMetrics";

const NUMBER_SIZE_RATIO = 0.52;

interface PagePinProps {
  number: number;
  /** In card units. */
  diameter: number;
  style?: StyleProp<ViewStyle>;
}

export function PagePin({ number, diameter, style }: PagePinProps): ReactElement {
  const size = toPoints(diameter);
  return (
    <View style={[styles.pin, { width: size, height: size, borderRadius: size / 2 }, style]}>
      <PageText
        variant="captionStrong"
        color="onPrimary"
        style={{ fontSize: size * NUMBER_SIZE_RATIO }}
      >
        {number}
      </PageText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: "center", justifyContent: "center", backgroundColor: overlayColors.pin },
});
