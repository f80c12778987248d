import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Column, ListCard, Section, Text } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { NoteCard } from "@/shared/components/NoteCard";

import { BaseChangesSection } from "./BaseChangesSection";
import { FabricRow } from "./FabricRow";
import { MeasurementRow } from "./MeasurementRow";
import { StoredCardRow } from "./StoredCardRow";

/** Everything on the project's screen below its timeline. */
export function ProjectSections({ records }: { records: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const { cuttingNotes, finalFitNotes, fabrics, measurements, notes } = records.project;
  return (
    <Column gap="lg">
      <NoteCard label={t("finalNotes.cuttingNotes")} text={cuttingNotes} />
      <NoteCard label={t("finalNotes.fitNotes")} text={finalFitNotes} />
      <BaseChangesSection records={records} />
      {fabrics.length > 0 && (
        <Section title={t("projects.fabrics.title")}>
          <ListCard>
            {fabrics.map((fabric) => (
              <FabricRow key={fabric.id} fabric={fabric} />
            ))}
          </ListCard>
        </Section>
      )}
      {measurements.length > 0 && (
        <Section title={t("projects.measurements.title")}>
          <ListCard>
            {measurements.map(({ id, label, ...length }) => (
              <MeasurementRow key={id} label={label} length={length} />
            ))}
          </ListCard>
        </Section>
      )}
      {records.cards.length > 0 && (
        <Section title={t("projects.cards.title")}>
          <ListCard>
            {[...records.cards].reverse().map((card) => (
              <StoredCardRow key={card.id} card={card} fittings={records.fittings} />
            ))}
          </ListCard>
        </Section>
      )}
      {notes.trim() !== "" && (
        <Section title={t("projects.editor.notes")}>
          <Card>
            <Text color="textSecondary" selectable>
              {notes}
            </Text>
          </Card>
        </Section>
      )}
    </Column>
  );
}
