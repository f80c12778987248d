import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card, Column, spacing, StitchLine, Text } from "@/design-system";
import { AlterationLineRow } from "@/shared/alterations/AlterationLineRow";

import type { SummaryGroup } from "../patternSummary";

interface SummaryCardProps {
  groups: readonly SummaryGroup[];
  /** Marks groups that qualify the list of changes instead of adding to it. */
  isCaveat?: boolean;
}

export function SummaryCard({ groups, isCaveat }: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {groups.map(({ heading, caption, lines, notes }, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && <StitchLine />}
          <Column style={styles.group}>
            <Text variant="overline" color={isCaveat ? "warning" : "textTertiary"} role="heading">
              {heading}
            </Text>
            {caption !== undefined && (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            )}
            {lines?.map((line) => (
              <AlterationLineRow key={line.id} line={line} isMuted={isCaveat} />
            ))}
            {notes?.map((note, noteIndex) => (
              <Text
                key={noteIndex}
                variant="secondary"
                color="textSecondary"
                selectable
                style={styles.note}
              >
                {note}
              </Text>
            ))}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  group: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  note: { paddingVertical: spacing.md / 2 },
});
