import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";

import { GARMENT_PATHS, type GarmentShape } from "./garmentPaths";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/useTheme";

interface GarmentDrawingProps {
  shape: GarmentShape;
  width: number;
  color?: ColorName;
}

export function GarmentDrawing({
  shape,
  width,
  color = "primary",
}: GarmentDrawingProps): ReactElement {
  const { colors } = useTheme();
  const { outline, seams, stitches } = GARMENT_PATHS[shape];
  return (
    <Svg width={width} height={(width * 140) / 120} viewBox="0 0 120 140" aria-hidden>
      <G fill="none" stroke={colors[color]} strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} fill={colors.muslin} strokeWidth={1.8} />
        <Path d={seams} strokeWidth={1.1} />
        <Path d={stitches} strokeWidth={1} strokeDasharray="2.5 3" />
      </G>
    </Svg>
  );
}
