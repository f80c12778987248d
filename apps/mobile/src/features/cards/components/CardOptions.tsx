import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Column,
  Field,
  Icon,
  ListCard,
  ListRow,
  Row,
  SegmentedControl,
  SwitchRow,
  Text,
} from "@/design-system";
import {
  changeAudience,
  countItems,
  listAvailableItems,
  listSelectedItems,
  type CardDraft,
} from "@/domain/cardSettings";
import type { ProjectRecords } from "@/domain/journal";
import { cardSchema } from "@/domain/schemas/card";

import { CardNotices } from "./CardNotices";
import { SelectionSheet } from "./SelectionSheet";

interface CardOptionsProps {
  records: ProjectRecords;
  draft: CardDraft;
  cardText: string;
  onChange: (draft: CardDraft) => void;
}

export function CardOptions({
  records,
  draft,
  cardText,
  onChange,
}: CardOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isSelectionOpen, setIsSelectionOpen] = useState(false);
  const { language, audience, amountDisplay } = cardSchema.shape;
  const hasPrivateFabric = records.project.fabrics.some((fabric) => fabric.isPrivate);
  const patchDraft = (patch: Partial<CardDraft>): void => onChange({ ...draft, ...patch });
  return (
    <Column gap="md">
      <SegmentedControl
        label={t("cards.language.label")}
        options={language.options.map((value) => ({ value, label: t(`cards.language.${value}`) }))}
        value={draft.language}
        onChange={(value) => patchDraft({ language: value })}
      />
      <SegmentedControl
        label={t("cards.audience.label")}
        options={audience.options.map((value) => ({ value, label: t(`cards.audience.${value}`) }))}
        value={draft.audience}
        onChange={(value) => onChange(changeAudience(records, draft, value))}
      />
      <CardNotices records={records} settings={draft} cardText={cardText} />
      <ListCard>
        <ListRow
          title={t("cards.selection.title")}
          subtitle={t(`cards.audienceHint.${draft.audience}`)}
          trailing={
            <Row gap="xs">
              <Text color="textTertiary">{countItems(listSelectedItems(records, draft))}</Text>
              <Icon name="chevron-forward" size={18} />
            </Row>
          }
          isDisabled={countItems(listAvailableItems(records, draft)) === 0}
          onPress={() => setIsSelectionOpen(true)}
        />
        <SwitchRow
          title={t("cards.hideFabric")}
          subtitle={hasPrivateFabric ? t("cards.privateFabricHint") : undefined}
          value={draft.hideFabric}
          onChange={(hideFabric) => patchDraft({ hideFabric })}
        />
        <SwitchRow
          title={t("cards.hidePrivate")}
          value={draft.hidePrivate}
          onChange={(hidePrivate) => patchDraft({ hidePrivate })}
        />
      </ListCard>
      {draft.audience !== "customer" && (
        <Field label={t("cards.amountDisplay.label")}>
          <SegmentedControl
            label={t("cards.amountDisplay.label")}
            options={amountDisplay.options.map((value) => ({
              value,
              label: t(`cards.amountDisplay.${value}`),
            }))}
            value={draft.amountDisplay}
            onChange={(value) => patchDraft({ amountDisplay: value })}
          />
        </Field>
      )}
      <Text variant="caption" color="textTertiary">
        {t("cards.languageHint")}
      </Text>
      {isSelectionOpen && (
        <SelectionSheet
          records={records}
          settings={draft}
          onChange={patchDraft}
          onClose={() => setIsSelectionOpen(false)}
        />
      )}
    </Column>
  );
}
