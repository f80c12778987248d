import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row, Text } from "@/design-system";
import { listRecords, type Journal } from "@/domain/journal";

const COUNTED_ENTITY_TYPES = ["projects", "fittings", "photos"] as const;

export function JournalCounts({ journal }: { journal: Journal }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Row wrap gap="sm" align="flex-start">
      {COUNTED_ENTITY_TYPES.map((entityType) => {
        const count = [...journal.values()].reduce(
          (sum, records) => sum + listRecords(records, entityType).length,
          0
        );
        return (
          <Column key={entityType} accessible align="center" style={styles.count}>
            <Text variant="title" color="primary">
              {count.toLocaleString(i18n.language)}
            </Text>
            <Text variant="note" color="textSecondary">
              {t(`backup.counts.${entityType}`, { count })}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
