import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionSheet, Banner, Button, Row, Screen, Section, Text } from "@/design-system";
import { findGuideEntry, GUIDE_ENTRIES } from "@/domain/fitGuide/guideEntries";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { ScreenProps } from "@/navigation/types";
import { NoteCard } from "@/shared/components/NoteCard";
import { ScreenHeader } from "@/shared/components/ScreenHeader";

import { GuideFigure } from "../components/GuideFigure";
import { GuideSteps } from "../components/GuideSteps";
import { GuideTile, TILE_PADDING } from "../components/GuideTile";
import { useIssueTargets } from "../hooks/useIssueTargets";

export function FitGuideEntryScreen({
  navigation,
  route,
}: ScreenProps<"FitGuideEntry">): ReactElement | null {
  const { t } = useTranslation();
  const { language, formatBodyArea } = useFormatters();
  const issueTargets = useIssueTargets();
  const [isChoosingFitting, setIsChoosingFitting] = useState(false);
  const { entryId: guideEntryId, target } = route.params;
  const entry = findGuideEntry(guideEntryId);
  if (!entry) return null;

  const text = entry.text[language];
  const similarEntries = GUIDE_ENTRIES.filter(({ id }) => entry.confusedWith.includes(id));
  const addButton = target ? (
    <Button
      grow
      icon="add"
      label={t("fitGuide.entry.addToThisFitting")}
      onPress={() => navigation.popTo("IssueEditor", { ...target, guideEntryId }, { merge: true })}
    />
  ) : (
    <Button
      grow
      icon="add"
      label={t("fitGuide.entry.addToFitting")}
      onPress={() => setIsChoosingFitting(true)}
    />
  );

  return (
    <Screen actions={(target !== undefined || issueTargets.length > 0) && addButton}>
      <ScreenHeader title={formatBodyArea(entry.area)} />
      <GuideFigure entryId={entry.id} />
      <Text variant="title" role="heading">
        {text.title}
      </Text>
      <Banner tone="warning" icon="bulb-outline" message={t("vocabulary.cluesNotice")} />
      <NoteCard label={t("fitGuide.entry.symptom")} text={text.symptom} />
      <NoteCard label={t("fitGuide.entry.cause")} text={text.cause} />
      <GuideSteps entry={entry} />
      <Section title={t("fitGuide.entry.confusedWith")}>
        <Row wrap align="stretch" style={styles.grid}>
          {similarEntries.map((similarEntry) => (
            <GuideTile
              key={similarEntry.id}
              entry={similarEntry}
              onPress={() => navigation.push("FitGuideEntry", { entryId: similarEntry.id, target })}
            />
          ))}
        </Row>
      </Section>
      {isChoosingFitting && (
        <ActionSheet
          title={t("fitGuide.entry.chooseFitting")}
          onClose={() => setIsChoosingFitting(false)}
          actions={issueTargets.map(({ label, projectId, fittingId }) => ({
            label,
            onPress: () => navigation.push("IssueEditor", { projectId, fittingId, guideEntryId }),
          }))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -TILE_PADDING },
});
