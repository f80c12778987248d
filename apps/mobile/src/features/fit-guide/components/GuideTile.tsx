import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Column, createStyles, radii, spacing, Text } from "@/design-system";
import type { GuideEntry } from "@/domain/fitGuide/GuideEntry";
import { useFormatters } from "@/i18n/LanguageProvider";

import { GuideDiagram } from "./GuideDiagram";

/** One cell of a two-column grid. Its padding is half the gap between cells. */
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
  return (
    <View style={styles.cell}>
      <Card onPress={onPress} style={styles.card}>
        <View style={styles.diagram}>
          <GuideDiagram entryId={entry.id} />
        </View>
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
  cell: { width: "50%", padding: TILE_PADDING },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  diagram: { padding: spacing.xs, borderRadius: radii.image, backgroundColor: colors.camelTint },
  caption: { padding: spacing.xs },
}));
