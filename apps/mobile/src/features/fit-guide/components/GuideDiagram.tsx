import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { useTheme } from "@/design-system";
import type { GuideEntryId } from "@/domain/fitGuide/GuideEntry";

import { DIAGRAMS } from "../diagrams/diagrams";

/** A square drawing of the problem, as wide as its parent. */
export function GuideDiagram({ entryId }: { entryId: GuideEntryId }): ReactElement {
  const { colors } = useTheme();
  const { outlines, seams, stitches, folds, gaps, targets, isMirrored } = DIAGRAMS[entryId];
  const problem = (
    <>
      {gaps !== undefined && (
        <Path
          d={gaps}
          fill={colors.accent}
          fillOpacity={0.45}
          stroke={colors.primary}
          strokeWidth={1.4}
        />
      )}
      <Path d={folds} stroke={colors.primary} strokeWidth={2} />
      {targets !== undefined && (
        <Path d={targets} stroke={colors.success} strokeWidth={1.6} strokeDasharray="2.5 3" />
      )}
    </>
  );
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G stroke={colors.camel}>
            {outlines.map((outline) => (
              <Path key={outline} d={outline} fill={colors.muslin} strokeWidth={1.4} />
            ))}
            <Path d={seams} strokeWidth={0.9} />
            <Path d={stitches} strokeWidth={0.8} strokeDasharray="2 2.5" />
          </G>
          {problem}
          {isMirrored && <G transform="matrix(-1 0 0 1 120 0)">{problem}</G>}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: 1 },
});
