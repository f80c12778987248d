import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  BottomBar,
  Button,
  Column,
  EmptyState,
  Row,
  Section,
  spacing,
  type SheetAction,
} from "@/design-system";
import { sortFittingsNewestFirst } from "@/domain/fittingChain";
import type { ScreenProps } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectRecords } from "@/stores/AppStores";

import { ProjectHeader } from "../components/ProjectHeader";
import { ProjectSections } from "../components/ProjectSections";
import { TimelineRow } from "../components/TimelineRow";
import { useProjectDeletion } from "../hooks/useProjectDeletion";

/** Past this scroll offset, the navigation header repeats the project's name. */
const HEADER_TITLE_OFFSET = 96;

export function ProjectDetailScreen({
  navigation,
  route,
}: ScreenProps<"ProjectDetail">): ReactElement | null {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const records = useProjectRecords(projectId);
  const requestDeletion = useProjectDeletion();
  const [hasHeaderTitle, setHasHeaderTitle] = useState(false);
  if (!records) return null;

  const menuActions: SheetAction[] = [
    {
      label: t("projects.editProject"),
      icon: "create-outline",
      onPress: () => navigation.navigate("ProjectEditor", { projectId }),
    },
    {
      label: t("projectCopy.title"),
      icon: "copy-outline",
      onPress: () => navigation.navigate("CopyProject", { projectId }),
    },
    {
      label: t("projects.deletion.action"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => requestDeletion(records),
    },
  ];
  return (
    <Column fill>
      <ScreenHeader
        title={hasHeaderTitle ? records.project.name : ""}
        menu={{ title: records.project.name, actions: menuActions }}
      />
      <FlashList
        data={sortFittingsNewestFirst(records.fittings)}
        keyExtractor={(fitting) => fitting.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setHasHeaderTitle(nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md" style={styles.block}>
            <ProjectHeader records={records} />
            <Row wrap gap="sm">
              <Button
                grow
                variant="secondary"
                size="small"
                icon="git-compare-outline"
                label={t("compare.title")}
                onPress={() => navigation.navigate("Compare", { projectId })}
                style={styles.halfWidthButton}
              />
              <Button
                grow
                variant="secondary"
                size="small"
                icon="cut-outline"
                label={t("finalNotes.title")}
                onPress={() => navigation.navigate("FinalNotes", { projectId })}
                style={styles.halfWidthButton}
              />
            </Row>
            {records.fittings.length > 0 && <Section title={t("projects.detail.fittings")} />}
          </Column>
        }
        renderItem={({ item: fitting, index }) => (
          <TimelineRow
            records={records}
            fitting={fitting}
            isLatest={index === 0}
            onPress={() =>
              navigation.navigate("FittingDetail", { projectId, fittingId: fitting.id })
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="shirt-outline"
            title={t("projects.detail.noFittingsTitle")}
            message={t("projects.detail.noFittingsMessage")}
          />
        }
        ListFooterComponent={<ProjectSections records={records} />}
        ListFooterComponentStyle={styles.block}
      />
      <BottomBar>
        <Button
          grow
          icon="add"
          label={t("projects.detail.newFitting")}
          onPress={() => navigation.navigate("FittingEditor", { projectId })}
        />
      </BottomBar>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  block: { paddingVertical: spacing.md / 2 },
  halfWidthButton: { minWidth: "48%" },
});
