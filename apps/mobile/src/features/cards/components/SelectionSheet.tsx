import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Banner,
  Button,
  CheckboxRow,
  Column,
  ListCard,
  Row,
  Sheet,
  spacing,
  Text,
} from "@/design-system";
import { listAvailableItems, type CardSettings } from "@/domain/cardSettings";
import { localizeGuideIssue } from "@/domain/fitGuide/guideIssue";
import type { ProjectRecords } from "@/domain/journal";
import { findById, toggleItem } from "@/domain/recordList";
import type { Alteration } from "@/domain/schemas/alteration";
import type { Issue } from "@/domain/schemas/issue";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useAlterationLines } from "@/shared/alterations/useAlterationLines";
import { PhotoCheckbox } from "@/shared/photos/PhotoCheckbox";

interface SelectionSheetProps {
  records: ProjectRecords;
  settings: CardSettings;
  onChange: (patch: Partial<CardSettings>) => void;
  onClose: () => void;
}

export function SelectionSheet({
  records,
  settings,
  onChange,
  onClose,
}: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { describeAlteration } = useAlterationLines(records.fittings);
  const { issues, alterations, patternNotes, photos } = listAvailableItems(records, settings);
  const { audience, issueIds, alterationIds, photoIds } = settings;

  function formatAlterationSubtitle(alteration: Alteration): string {
    const { amount, qualifier, details } = describeAlteration(alteration);
    return [joinDetails([amount, qualifier]), ...details].join("\n").trim();
  }

  function formatIssueSubtitle({ status, fittingId }: Issue): string {
    const fitting = findById(records.fittings, fittingId);
    return joinDetails([
      t(`vocabulary.issueStatus.${status}`),
      fitting && t("vocabulary.round", { round: fitting.round }),
    ]);
  }

  return (
    <Sheet
      title={t("cards.selection.title")}
      action={{ label: t("common.done"), onPress: onClose }}
      onClose={onClose}
    >
      <SelectionGroup
        title={t("cards.selection.photos")}
        items={photos}
        selectedIds={photoIds}
        onChange={(ids) => onChange({ photoIds: ids })}
      >
        <Row wrap gap="sm" align="flex-start">
          {photos.map((photo, index) => (
            <Column key={photo.id} gap="xs" align="center">
              <PhotoCheckbox
                photo={photo}
                label={t("photos.photoNumber", { number: index + 1 })}
                isChecked={photoIds.includes(photo.id)}
                onPress={() => onChange({ photoIds: toggleItem(photoIds, photo.id) })}
              />
              {audience === "community" && !photo.faceHidden && (
                <Text variant="caption" color="warning" align="center" style={styles.photoWarning}>
                  {t("cards.selection.faceNotHidden")}
                </Text>
              )}
            </Column>
          ))}
        </Row>
      </SelectionGroup>
      <SelectionGroup
        title={t("cards.selection.alterations")}
        items={alterations}
        selectedIds={alterationIds}
        onChange={(ids) => onChange({ alterationIds: ids })}
      >
        <ListCard>
          {alterations.map((alteration) => (
            <CheckboxRow
              key={alteration.id}
              title={alteration.description}
              subtitle={formatAlterationSubtitle(alteration)}
              value={alterationIds.includes(alteration.id)}
              onChange={() => onChange({ alterationIds: toggleItem(alterationIds, alteration.id) })}
            />
          ))}
        </ListCard>
      </SelectionGroup>
      {patternNotes.length > 0 && (
        <ListCard>
          <CheckboxRow
            title={t("cards.content.section.patternChanges")}
            subtitle={joinDetails(patternNotes)}
            subtitleLineCount={2}
            value={settings.includePatternNotes}
            onChange={(includePatternNotes) => onChange({ includePatternNotes })}
          />
        </ListCard>
      )}
      <SelectionGroup
        title={t("cards.selection.issues")}
        items={issues}
        selectedIds={issueIds}
        onChange={(ids) => onChange({ issueIds: ids })}
      >
        <ListCard>
          {issues.map((issue) => (
            <CheckboxRow
              key={issue.id}
              title={localizeGuideIssue(issue, language).title}
              subtitle={formatIssueSubtitle(issue)}
              value={issueIds.includes(issue.id)}
              onChange={() => onChange({ issueIds: toggleItem(issueIds, issue.id) })}
            />
          ))}
        </ListCard>
      </SelectionGroup>
      {(audience === "customer" || audience === "community") && (
        <Banner message={t(`cards.selection.${audience}IssuesHint`)} />
      )}
    </Sheet>
  );
}

interface SelectionGroupProps {
  title: string;
  items: readonly { id: string }[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  children: ReactNode;
}

function SelectionGroup({
  title,
  items,
  selectedIds,
  onChange,
  children,
}: SelectionGroupProps): ReactElement | null {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  const itemIds = items.map((item) => item.id);
  const isAllSelected = itemIds.every((id) => selectedIds.includes(id));
  const actionLabel = t(isAllSelected ? "cards.selection.selectNone" : "cards.selection.selectAll");
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="overline" color="textTertiary" role="heading">
          {title}
        </Text>
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          onPress={() => onChange(isAllSelected ? [] : itemIds)}
          style={styles.groupAction}
        />
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The width of a portrait thumbnail, so that the warning leaves the grid even.
  photoWarning: { maxWidth: 84 },
  groupAction: { marginRight: -spacing.md },
});
