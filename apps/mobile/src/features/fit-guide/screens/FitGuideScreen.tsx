import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Chip, ChipGroup, Column, EmptyState, SearchField, spacing } from "@/design-system";
import { GUIDE_ENTRIES } from "@/domain/fitGuide/guideEntries";
import { searchGuide } from "@/domain/fitGuide/guideSearch";
import { BODY_AREAS, type BodyArea } from "@/domain/vocabulary";
import type { ScreenProps } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useJournalStore } from "@/stores/AppStores";

import { GuideTile, TILE_PADDING } from "../components/GuideTile";
import { useGridColumnCount } from "../hooks/useGridColumnCount";

const GUIDE_AREAS = BODY_AREAS.filter((area) => GUIDE_ENTRIES.some((entry) => entry.area === area));

export function FitGuideScreen({ navigation, route }: ScreenProps<"FitGuide">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const columnCount = useGridColumnCount();
  const { target } = route.params;
  const garmentType = useJournalStore(
    (state) => target && state.journal.get(target.projectId)?.project.garmentType
  );
  const [query, setQuery] = useState("");
  const [selectedArea, setSelectedArea] = useState<BodyArea>();

  function clearFilters(): void {
    setQuery("");
    setSelectedArea(undefined);
  }

  return (
    <Column fill>
      <ScreenHeader title={t("fitGuide.title")} />
      <Column gap="sm" style={styles.filters}>
        <SearchField label={t("fitGuide.search")} value={query} onChangeText={setQuery} />
        <ChipGroup layout="scroll">
          <Chip
            label={t("fitGuide.allAreas")}
            isSelected={!selectedArea}
            onPress={() => setSelectedArea(undefined)}
          />
          {GUIDE_AREAS.map((area) => (
            <Chip
              key={area}
              label={t(`vocabulary.bodyArea.${area}`)}
              isSelected={area === selectedArea}
              onPress={() => setSelectedArea(area)}
            />
          ))}
        </ChipGroup>
      </Column>
      <FlatList
        // A mounted FlatList cannot change numColumns.
        key={columnCount}
        data={searchGuide({ query, area: selectedArea, garmentType })}
        numColumns={columnCount}
        initialNumToRender={4}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.grid, { paddingBottom: insets.bottom + spacing.lg }]}
        renderItem={({ item: entry }) => (
          <GuideTile
            entry={entry}
            onPress={() => navigation.push("FitGuideEntry", { entryId: entry.id, target })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t("fitGuide.noResult.title")}
            message={t("fitGuide.noResult.message")}
          >
            <Button
              variant="secondary"
              label={t("fitGuide.noResult.showAll")}
              onPress={clearFilters}
            />
          </EmptyState>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  grid: { paddingHorizontal: spacing.screen - TILE_PADDING },
});
