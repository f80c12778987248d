import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  BottomBar,
  Button,
  Column,
  EmptyState,
  Section,
  spacing,
  type SheetAction,
} from "@/design-system";
import { sortFittingsNewestFirst } from "@/domain/fittingChain";
import type { ScreenProps } from "@/navigation/types";
import { NoteCard } from "@/shared/components/NoteCard";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectRecords } from "@/stores/AppStores";

import { ProjectHeader } from "../components/ProjectHeader";
import { TimelineRow } from "../components/TimelineRow";

export function ProjectDetailScreen({
  navigation,
  route,
}: ScreenProps<"ProjectDetail">): ReactElement | null {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const records = useProjectRecords(projectId);
  if (!records) return null;

  const menuActions: SheetAction[] = [
    {
      label: t("projects.editProject"),
      icon: "create-outline",
      onPress: () => navigation.navigate("ProjectEditor", { projectId }),
    },
  ];
  return (
    <Column fill>
      <ScreenHeader menu={{ title: records.project.name, actions: menuActions }} />
      <FlashList
        data={sortFittingsNewestFirst(records.fittings)}
        keyExtractor={(fitting) => fitting.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md" style={styles.block}>
            <ProjectHeader records={records} />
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
            icon="cut-outline"
            title={t("projects.detail.noFittingsTitle")}
            message={t("projects.detail.noFittingsMessage")}
          />
        }
        ListFooterComponent={
          <Column gap="md" style={styles.block}>
            <NoteCard label={t("projects.editor.notes")} text={records.project.notes} />
          </Column>
        }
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
});
