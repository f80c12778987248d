import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Icon, IconButton, ListRow, Row } from "@/design-system";
import { findById, removeById } from "@/domain/recordList";
import type { Card } from "@/domain/schemas/card";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";
import { useRecordDeletion } from "@/shared/hooks/useRecordDeletion";

interface StoredCardRowProps {
  card: Card;
  fittings: readonly Fitting[];
}

export function StoredCardRow({ card, fittings }: StoredCardRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const navigation = useNavigation<AppNavigation>();
  const { id: cardId, projectId, fittingId } = card;
  const requestDeletion = useRecordDeletion(projectId);
  const fitting = findById(fittings, fittingId);
  const title = t(`projects.cards.audience.${card.audience}`);
  const subtitle = joinDetails([
    fitting && t("vocabulary.round", { round: fitting.round }),
    t(`projects.cards.language.${card.language}`),
    formatTimestampDate(card.createdAt),
  ]);

  function confirmDeletion(): Promise<void> {
    return requestDeletion({
      title: t("projects.cards.deleteTitle"),
      message: t("projects.cards.deleteMessage"),
      confirmLabel: t("projects.cards.delete"),
      successMessage: t("projects.cards.deleted"),
      update: (records) => ({ ...records, cards: removeById(records.cards, cardId) }),
    });
  }

  return (
    <Row style={styles.row}>
      <Column fill>
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={<Icon name="reader-outline" color="primary" />}
          onPress={() => navigation.navigate("CardBuilder", { projectId, fittingId, cardId })}
        />
      </Column>
      <IconButton
        icon="trash-outline"
        color="textTertiary"
        label={t("projects.cards.deleteNamed", { card: joinDetails([title, subtitle]) })}
        onPress={confirmDeletion}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the card's padding.
  row: { marginRight: -10 },
});
