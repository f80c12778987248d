import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/design-system";
import type { ViewAngle } from "@/domain/schemas/photo";

import { OverlayLabel } from "./OverlayLabel";

/** Names a photo's view in its lower left corner. */
export function ViewAngleLabel({
  viewAngle,
}: {
  viewAngle: ViewAngle | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!viewAngle) return null;
  return <OverlayLabel text={t(`vocabulary.viewAngle.${viewAngle}`)} style={styles.label} />;
}

const styles = StyleSheet.create({
  label: { position: "absolute", left: spacing.sm, bottom: spacing.sm },
});
