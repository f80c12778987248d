import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, IconButton, Row, spacing, Text } from "@/design-system";
import type { ScreenProps } from "@/navigation/types";

import { ProjectList } from "../components/ProjectList";
import { ProjectsEmptyState } from "../components/ProjectsEmptyState";
import { useSortedProjects } from "../hooks/useSortedProjects";

export function ProjectsScreen({ navigation }: ScreenProps<"Projects">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const projects = useSortedProjects();
  const createProject = (): void => navigation.navigate("ProjectEditor", {});

  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <Row style={styles.header}>
        <Text variant="display" role="heading" style={styles.title}>
          {t("projects.title")}
        </Text>
        <IconButton
          icon="book-outline"
          color="text"
          label={t("fitGuide.title")}
          onPress={() => navigation.navigate("FitGuide", {})}
        />
        <IconButton
          icon="settings-outline"
          color="text"
          label={t("projects.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Row>
      {projects.length === 0 ? (
        <ProjectsEmptyState
          onCreate={createProject}
          onRestore={() => navigation.navigate("Restore")}
        />
      ) : (
        <ProjectList projects={projects} onCreate={createProject} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.screen, paddingRight: 10, paddingVertical: spacing.sm },
  title: { flexGrow: 1 },
});
