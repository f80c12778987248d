import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";

import { createStyles, spacing, Text, Touchable } from "@/design-system";

import { EnlargedCard } from "./EnlargedCard";
import { ScaledPage } from "./ScaledPage";
import { PAGE_WIDTH } from "../layout/cardMetrics";
import type { CardPage } from "../layout/paginateCard";

/** The total height of the header, the main options and the bottom bar at a font scale of 1. */
const CONTROLS_HEIGHT = 490;
const MIN_PREVIEW_HEIGHT = 200;
const MAX_PAGE_WIDTH = 240;

/** The pages of the card side by side. A tap enlarges one. */
export function CardPreview({ pages }: { pages: readonly CardPage[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [enlargedIndex, setEnlargedIndex] = useState<number | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const previewHeight = Math.max(MIN_PREVIEW_HEIGHT, height - CONTROLS_HEIGHT * fontScale);
  const maxPageHeight = Math.max(...pages.map((page) => page.estimatedHeight));
  const pageWidth = Math.min(MAX_PAGE_WIDTH, (PAGE_WIDTH * previewHeight) / maxPageHeight);
  return (
    <View style={styles.preview}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={pages}
        initialNumToRender={3}
        windowSize={3}
        // A constant height keeps the controls below from moving under the user's finger.
        style={{ height: previewHeight + spacing.md + spacing.sm }}
        contentContainerStyle={[styles.pages, pages.length === 1 && styles.singlePage]}
        renderItem={({ item: page, index }) => (
          <Touchable
            aria-label={t("cards.preview.enlarge", { number: page.number })}
            onPress={() => setEnlargedIndex(index)}
          >
            <View aria-hidden>
              <ScaledPage page={page} width={pageWidth} />
            </View>
          </Touchable>
        )}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t("cards.preview.hint", { count: pages.length })}
      </Text>
      {enlargedIndex !== null && (
        <EnlargedCard
          pages={pages}
          initialIndex={enlargedIndex}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    marginHorizontal: -spacing.screen,
    paddingBottom: spacing.sm,
    backgroundColor: colors.camelTint,
  },
  pages: {
    flexGrow: 1,
    alignItems: "flex-start",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  singlePage: { alignItems: "center" },
}));
