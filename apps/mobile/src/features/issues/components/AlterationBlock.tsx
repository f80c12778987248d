import { useState, type ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Card,
  Column,
  Disclosure,
  IconButton,
  Row,
  spacing,
  StitchLine,
  Text,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { AlterationRow } from "@/shared/components/AlterationRow";

import type { AlterationFormValues } from "../alterationForm";
import { AlterationDescriptionField } from "./AlterationDescriptionField";
import { AmountFields, PlacementFields } from "./AlterationFields";
import { ReversalField } from "./ReversalField";

interface AlterationBlockProps {
  records: ProjectRecords;
  /** The round that the user is looking at. */
  fittingId: string;
  index: number;
  isOnlyBlock: boolean;
  autoFocus: boolean;
  onRemove: () => void;
}

/** One change of the issue editor. A saved change is a summary until the user opens it. */
export function AlterationBlock({
  records,
  fittingId,
  index,
  isOnlyBlock,
  autoFocus,
  onRemove,
}: AlterationBlockProps): ReactElement {
  const { t } = useTranslation();
  const { formatPlacement, formatRound } = useFormatters();
  const { control } = useFormContext<AlterationFormValues>();
  const input = useWatch({ control, name: `alterations.${index}` });
  const errors = useFormState({ control }).errors.alterations?.[index];
  const savedAlteration = findById(records.alterations, input.id);
  const [isOpen, setIsOpen] = useState(savedAlteration === undefined);
  if (errors && !isOpen) setIsOpen(true);
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <Column
        gap="sm"
        role="group"
        aria-label={t("alterations.numbered", { number })}
        style={styles.content}
      >
        {(savedAlteration !== undefined || !isOnlyBlock) && (
          <Row style={styles.header}>
            <Text variant="overline" color="textTertiary" style={styles.round}>
              {formatRound(findById(records.fittings, input.fittingId)?.round ?? null)}
            </Text>
            {!isOpen && (
              <IconButton
                icon="create-outline"
                label={t("alterations.editNumbered", { number })}
                onPress={() => setIsOpen(true)}
              />
            )}
            <IconButton
              icon="trash-outline"
              color="textTertiary"
              label={t("alterations.deleteNumbered", { number })}
              onPress={onRemove}
            />
          </Row>
        )}
        {savedAlteration && !isOpen ? (
          <AlterationRow
            alteration={{ ...savedAlteration, revertedAtFittingId: input.revertedAtFittingId }}
            fittings={records.fittings}
          />
        ) : (
          <Column gap="md">
            <AlterationDescriptionField
              index={index}
              alterations={records.alterations}
              autoFocus={autoFocus}
            />
            <AmountFields index={index} />
            <Disclosure
              label={joinDetails([t("common.moreDetails"), formatPlacement(input)])}
              isForcedOpen={errors?.area !== undefined}
            >
              <PlacementFields index={index} />
            </Disclosure>
          </Column>
        )}
        {savedAlteration && (
          <>
            <StitchLine />
            <ReversalField index={index} fittings={records.fittings} fittingId={fittingId} />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // Clips the scrolling body areas at the card's edge without clipping the card's shadow.
  content: { overflow: "hidden", padding: spacing.lg, paddingBottom: spacing.md },
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  round: { flexGrow: 1 },
});
