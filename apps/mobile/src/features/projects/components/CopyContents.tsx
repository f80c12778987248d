import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListCard, ListRow, Section } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { useFormatters } from "@/i18n/LanguageProvider";
import { AlterationRow } from "@/shared/components/AlterationRow";
import { NoteCard } from "@/shared/components/NoteCard";

/** Renders the copy itself, so the preview cannot differ from what the editor receives. */
export function CopyContents({ copy }: { copy: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const { formatGarmentType } = useFormatters();
  const { project, alterations } = copy;
  const fabricNames = project.fabrics.map((fabric) => fabric.name);
  const details = [
    { label: t("projects.editor.garmentType"), text: formatGarmentType(project.garmentType) },
    { label: t("projects.editor.patternSource"), text: project.patternSource },
    { label: t("projects.editor.sizeCut"), text: project.sizeCut },
    { label: t("projects.fabrics.title"), text: fabricNames.join(t("common.listSeparator")) },
  ];
  return (
    <Section title={t("projectCopy.included")}>
      <ListCard>
        {details.map(({ label, text }) => (
          <ListRow
            key={label}
            title={text || t("projectCopy.notSet")}
            titleColor={text ? "text" : "textTertiary"}
            subtitle={label}
            trailing={text !== "" && <Icon name="checkmark" color="success" />}
          />
        ))}
      </ListCard>
      {alterations.length > 0 && (
        <ListCard>
          {alterations.map((alteration) => (
            <AlterationRow key={alteration.id} alteration={alteration} fittings={copy.fittings} />
          ))}
        </ListCard>
      )}
      {alterations.length === 0 && project.basePatternChanges === "" && (
        <NoteCard label={t("finalNotes.changes")} text={t("projectCopy.noChanges")} />
      )}
      <NoteCard label={t("projects.detail.patternNotes")} text={project.basePatternChanges} />
      <NoteCard label={t("finalNotes.cuttingNotes")} text={project.cuttingNotes} />
    </Section>
  );
}
