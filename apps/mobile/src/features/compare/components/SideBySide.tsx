import type { ReactElement, ReactNode } from "react";

import { Column, Row } from "@/design-system";
import type { Fitting } from "@/domain/schemas/fitting";

export type Side = "left" | "right";

/** The two rounds in the order that the user arranged them. */
export type Sides = Record<Side, Fitting>;

/** Two columns of equal width. */
export function SideBySide({
  renderSide,
}: {
  renderSide: (side: Side) => ReactNode;
}): ReactElement {
  return (
    <Row gap="sm" align="stretch">
      <Column fill>{renderSide("left")}</Column>
      <Column fill>{renderSide("right")}</Column>
    </Row>
  );
}
