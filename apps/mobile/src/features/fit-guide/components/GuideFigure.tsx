import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Column, createStyles, Icon, radii, Row, spacing, Text } from "@/design-system";
import type { GuideEntryId } from "@/domain/fitGuide/GuideEntry";
import { ViewAngleLabel } from "@/shared/photos/ViewAngleLabel";

import { GuideDiagram } from "./GuideDiagram";
import { DIAGRAMS } from "../diagrams/diagrams";

/** The large diagram of an entry, with its view and a legend. */
export function GuideFigure({ entryId }: { entryId: GuideEntryId }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { viewAngle, targets } = DIAGRAMS[entryId];
  return (
    <Column gap="sm">
      <Column align="center" style={styles.backdrop}>
        <View style={styles.diagram}>
          <GuideDiagram entryId={entryId} />
        </View>
        <ViewAngleLabel viewAngle={viewAngle} />
      </Column>
      {targets !== undefined && (
        <Row wrap justify="center" style={styles.legend}>
          <Row gap="xs">
            <Icon name="remove" color="primary" />
            <Text variant="caption" color="textSecondary">
              {t("fitGuide.legend.problem")}
            </Text>
          </Row>
          <Row gap="xs">
            <Icon name="ellipsis-horizontal" size={16} color="success" />
            <Text variant="caption" color="textSecondary">
              {t("fitGuide.legend.target")}
            </Text>
          </Row>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.camelTint },
  diagram: { width: "66%", maxWidth: 280 },
  legend: { columnGap: spacing.lg },
}));
