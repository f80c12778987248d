import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, CheckboxRow, Column, ListCard, Row, spacing, Text } from "@/design-system";
import type { ReviewFieldName } from "@/domain/reviewFields";
import type { FieldOption } from "@/domain/reviewSelection";
import { useFormatters } from "@/i18n/LanguageProvider";

import { formatFieldOption } from "../formatFieldOption";

const COLLAPSED_LINE_COUNT_PER_ROUND = 2;

interface FieldChecklistProps {
  options: readonly FieldOption[];
  onToggle: (name: ReviewFieldName) => void;
}

export function FieldChecklist({ options, onToggle }: FieldChecklistProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (options.length === 0) return null;
  return (
    <Column style={styles.section}>
      <Row gap="sm" justify="space-between">
        <Text variant="overline" color="textTertiary">
          {t("reviews.request.details")}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t(isExpanded ? "reviews.request.collapseValues" : "reviews.request.expandValues")}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      </Row>
      <ListCard>
        {options.map((option) => (
          <CheckboxRow
            key={option.name}
            title={t(`reviews.field.${option.name}`)}
            subtitle={formatFieldOption(option, t, formatters)}
            subtitleLineCount={
              isExpanded ? undefined : COLLAPSED_LINE_COUNT_PER_ROUND * option.values.length
            }
            value={option.isSelected}
            onChange={() => onToggle(option.name)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The toggle's 44-point touch target already separates the title from the content above.
  section: { marginTop: -spacing.sm },
  toggle: { marginRight: -spacing.md },
});
