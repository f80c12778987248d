import type { ComponentProps, ReactElement } from "react";
import type { TextStyle } from "react-native";

import { Text, textStyles } from "@/design-system";

import { toPoints } from "../../layout/cardMetrics";
import type { CardTextVariant } from "../../layout/textEstimates";

interface PageTextProps extends ComponentProps<typeof Text> {
  variant: CardTextVariant;
}

/** Text in card units. It ignores the phone's font scale, which must not change the image. */
export function PageText({ style, ...props }: PageTextProps): ReactElement {
  const { fontSize, lineHeight } = textStyles[props.variant];
  const { letterSpacing = 0 }: TextStyle = textStyles[props.variant];
  const metrics = {
    fontSize: toPoints(fontSize),
    lineHeight: toPoints(lineHeight),
    letterSpacing: toPoints(letterSpacing),
  };
  return <Text allowFontScaling={false} style={[metrics, style]} {...props} />;
}
