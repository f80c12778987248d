import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Marker } from "@/domain/schemas/photo";
import { MarkerPins } from "@/shared/photos/MarkerPins";

/** Marker pins at half size, because full-size pins would cover a thumbnail. */
export function ThumbnailPins({ markers }: { markers: readonly Marker[] }): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <MarkerPins markers={markers} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    top: "-50%",
    left: "-50%",
    width: "200%",
    height: "200%",
    transform: [{ scale: 0.5 }],
    pointerEvents: "none",
  },
});
