import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Column, createStyles, radii, spacing, Text } from "@/design-system";
import type { GuideEntry } from "@/domain/fitGuide/GuideEntry";
import { useFormatters } from "@/i18n/LanguageProvider";

import { GuideDiagram } from "./GuideDiagram";
import { useGridColumnCount } from "../hooks/useGridColumnCount";

/** One cell of a grid. Its padding is half the gap between cells. */
export function GuideTile({
  entry,
  onPress,
}: {
  entry: GuideEntry;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const styles = useStyles();
  const columnCount = useGridColumnCount();
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Card onPress={onPress} style={styles.card}>
        <Column align="center" style={styles.backdrop}>
          <View style={styles.diagram}>
            <GuideDiagram entryId={entry.id} />
          </View>
        </Column>
        <Column style={styles.caption}>
          <Text variant="label">{entry.text[language].title}</Text>
          <Text variant="caption" color="textTertiary">
            {t(`vocabulary.bodyArea.${entry.area}`)}
          </Text>
        </Column>
      </Card>
    </View>
  );
}

export const TILE_PADDING = spacing.md / 2;

const useStyles = createStyles((colors) => ({
  cell: { padding: TILE_PADDING },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  backdrop: { padding: spacing.xs, borderRadius: radii.image, backgroundColor: colors.camelTint },
  diagram: { width: "100%", maxWidth: 180 },
  caption: { padding: spacing.xs, paddingRight: 0 },
}));
