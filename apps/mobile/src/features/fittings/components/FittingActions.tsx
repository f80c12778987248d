import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Button, IconButton, Row, spacing } from "@/design-system";
import type { AppNavigation, RootStackParamList } from "@/navigation/types";
import { useIsNarrowWindow } from "@/shared/hooks/useIsNarrowWindow";

/** In a narrower window, the icon would push the other two buttons onto a second line. */
const MIN_WINDOW_WIDTH_FOR_ICON = 390;

/** The buttons of the fitting's bottom bar. */
export function FittingActions({
  projectId,
  fittingId,
}: RootStackParamList["FittingDetail"]): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const navigation = useNavigation<AppNavigation>();
  const isNarrowWindow = useIsNarrowWindow();
  const buttonSize = isNarrowWindow ? "small" : "regular";
  return (
    <>
      <Button
        grow
        size={buttonSize}
        style={styles.button}
        icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? "sparkles-outline" : undefined}
        label={t("fittings.detail.requestReview")}
        onPress={() => navigation.navigate("ReviewRequest", { projectId, fittingId })}
      />
      <Row gap="sm" align="stretch" style={styles.secondaryActions}>
        <Button
          grow
          size={buttonSize}
          style={styles.button}
          variant="secondary"
          label={t("fittings.detail.followUp")}
          onPress={() =>
            navigation.navigate("FittingEditor", { projectId, previousFittingId: fittingId })
          }
        />
        <IconButton
          variant="secondary"
          icon="share-outline"
          label={t("fittings.detail.makeCard")}
          onPress={() => navigation.navigate("CardBuilder", { projectId, fittingId })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons grow to fill the bar. This minimum padding keeps them on one line at 320 points.
  button: { paddingHorizontal: spacing.sm },
  secondaryActions: { flexGrow: 1, flexShrink: 1 },
});
