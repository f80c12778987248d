import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Column, createStyles, radii, Row, sizes, spacing, Text } from "@/design-system";
import { sortProjectsByUpdate } from "@/domain/projects";
import type { ScreenProps } from "@/navigation/types";
import { useJournalStore } from "@/stores/AppStores";

import { ProjectRow } from "../components/ProjectRow";
import { ProjectsEmptyState } from "../components/ProjectsEmptyState";

export function ProjectsScreen({ navigation }: ScreenProps<"Projects">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const journal = useJournalStore((state) => state.journal);
  const projects = useMemo(() => sortProjectsByUpdate(journal), [journal]);
  const openProject = useCallback(
    (projectId: string) => navigation.navigate("ProjectDetail", { projectId }),
    [navigation]
  );
  const createProject = (): void => navigation.navigate("ProjectEditor", {});
  const buttonOffset = insets.bottom + spacing.screen;

  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <Row style={styles.header}>
        <Text variant="display" role="heading">
          {t("projects.title")}
        </Text>
      </Row>
      {projects.length === 0 ? (
        <ProjectsEmptyState onCreate={createProject} />
      ) : (
        <>
          <FlashList
            data={projects}
            keyExtractor={(records) => records.project.id}
            renderItem={({ item }) => <ProjectRow records={item} onOpen={openProject} />}
            // By default FlashList keeps its position, which hides a row that moves to the top.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: spacing.screen,
              paddingBottom: buttonOffset + sizes.button,
            }}
          />
          <Button
            icon="add"
            label={t("projects.newProject")}
            onPress={createProject}
            style={[styles.floatingButton, { bottom: buttonOffset }]}
          />
        </>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  floatingButton: {
    position: "absolute",
    right: spacing.screen,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.full,
    boxShadow: `0 6px 16px 4px ${colors.shadow}`,
  },
}));
