import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Button, IconButton, Row } from "@/design-system";
import type { AppNavigation, RootStackParamList } from "@/navigation/types";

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
  return (
    <>
      <Button
        grow
        icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? "sparkles-outline" : undefined}
        label={t("fittings.detail.requestReview")}
        onPress={() => navigation.navigate("ReviewRequest", { projectId, fittingId })}
      />
      <Row gap="sm" align="stretch" style={styles.secondaryActions}>
        <Button
          grow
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
  secondaryActions: { flexGrow: 1, flexShrink: 1 },
});
