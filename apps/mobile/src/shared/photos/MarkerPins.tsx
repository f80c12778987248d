import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NUMBER_PIN_DIAMETER, NumberPin } from "@/design-system";
import type { Marker } from "@/domain/schemas/photo";

/** Draws markers over a parent that has the photo's aspect ratio. */
export function MarkerPins({ markers }: { markers: readonly Marker[] }): ReactElement {
  return (
    <>
      {markers.map((marker) => (
        <View
          key={marker.id}
          style={[styles.pin, { left: `${marker.x * 100}%`, top: `${marker.y * 100}%` }]}
        >
          <NumberPin number={marker.n} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute", margin: -NUMBER_PIN_DIAMETER / 2, pointerEvents: "none" },
});
