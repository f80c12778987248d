import { useNavigation } from "@react-navigation/native";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Button,
  Chip,
  ChipGroup,
  Column,
  createStyles,
  EmptyState,
  radii,
  SearchField,
  sizes,
  spacing,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import type { AppNavigation } from "@/navigation/types";

import { PROJECT_FILTERS, searchProjects, type SearchCriteria } from "../projectSearch";
import { ProjectRow } from "./ProjectRow";

const DEFAULT_CRITERIA: SearchCriteria = { query: "", filter: "all" };

interface ProjectListProps {
  projects: readonly ProjectRecords[];
  onCreate: () => void;
}

export function ProjectList({ projects, onCreate }: ProjectListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const buttonOffset = useSafeAreaInsets().bottom + spacing.screen;
  const styles = useStyles();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const matches = useMemo(() => searchProjects(projects, criteria), [projects, criteria]);
  const noResultsCause =
    criteria.filter === "all" || criteria.query.trim() !== "" ? "query" : criteria.filter;

  const openProject = useCallback(
    (projectId: string) => {
      Keyboard.dismiss();
      navigation.navigate("ProjectDetail", { projectId });
    },
    [navigation]
  );
  const renderRow = useCallback<ListRenderItem<ProjectRecords>>(
    ({ item }) => <ProjectRow records={item} onOpen={openProject} />,
    [openProject]
  );

  function createProject(): void {
    // The current criteria could hide the new project when the user returns to the list.
    setCriteria(DEFAULT_CRITERIA);
    onCreate();
  }

  return (
    <>
      <FlashList
        data={matches}
        keyExtractor={(records) => records.project.id}
        renderItem={renderRow}
        // By default FlashList keeps its position, which hides a row that moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: buttonOffset + sizes.button,
        }}
        ListHeaderComponent={
          <Column gap="sm" style={styles.criteria}>
            <SearchField
              label={t("projects.search")}
              value={criteria.query}
              onChangeText={(query) => setCriteria({ ...criteria, query })}
            />
            <ChipGroup>
              {PROJECT_FILTERS.map((filter) => (
                <Chip
                  key={filter}
                  label={t(`projects.filter.${filter}`)}
                  isSelected={filter === criteria.filter}
                  onPress={() => setCriteria({ ...criteria, filter })}
                />
              ))}
            </ChipGroup>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t("projects.noResults.title")}
            message={t(`projects.noResults.${noResultsCause}`)}
          >
            <Button
              variant="secondary"
              label={t("projects.noResults.showAll")}
              onPress={() => setCriteria(DEFAULT_CRITERIA)}
            />
          </EmptyState>
        }
      />
      <Button
        icon="add"
        label={t("projects.newProject")}
        onPress={createProject}
        style={[styles.floatingButton, { bottom: buttonOffset }]}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  criteria: { paddingVertical: spacing.sm },
  floatingButton: {
    position: "absolute",
    right: spacing.screen,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.full,
    boxShadow: `0 6px 16px 4px ${colors.shadow}`,
  },
}));
