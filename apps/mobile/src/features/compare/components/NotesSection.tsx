import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, Section, spacing, Text } from "@/design-system";

import { SideBySide, type Sides } from "./SideBySide";

export function NotesSection({ sides }: { sides: Sides }): ReactElement | null {
  const { t } = useTranslation();
  const notes = { left: sides.left.notes.trim(), right: sides.right.notes.trim() };
  if (notes.left === "" && notes.right === "") return null;
  return (
    <Section title={t("fittings.notes")}>
      <SideBySide
        renderSide={(side) => (
          <Card style={styles.card}>
            <Text variant="overline" color="textTertiary">
              {t("vocabulary.round", { round: sides[side].round })}
            </Text>
            <Text
              variant="secondary"
              color={notes[side] ? "textSecondary" : "textTertiary"}
              selectable
            >
              {notes[side] || t("compare.nothingWritten")}
            </Text>
          </Card>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
});
