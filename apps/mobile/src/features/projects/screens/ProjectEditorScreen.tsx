import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import type { z } from "zod";

import { useToast } from "@/design-system";
import { createProjectRecords, patchProject, putProject } from "@/domain/projects";
import { projectSchema } from "@/domain/schemas/project";
import { GARMENT_TYPES } from "@/domain/vocabulary";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { ScreenProps } from "@/navigation/types";
import { EditorScreen } from "@/shared/forms/EditorScreen";
import { FormChoiceField } from "@/shared/forms/FormChoiceField";
import { FormTextField } from "@/shared/forms/FormTextField";
import { useSchemaForm } from "@/shared/forms/useSchemaForm";
import { useJournalStore, useProjectRecords } from "@/stores/AppStores";

const projectFormSchema = projectSchema.pick({
  name: true,
  garmentType: true,
  patternSource: true,
  sizeCut: true,
  notes: true,
});
type ProjectFormValues = z.infer<typeof projectFormSchema>;

const EMPTY_VALUES: ProjectFormValues = {
  name: "",
  garmentType: "",
  patternSource: "",
  sizeCut: "",
  notes: "",
};

export function ProjectEditorScreen({
  navigation,
  route,
}: ScreenProps<"ProjectEditor">): ReactElement {
  const { t } = useTranslation();
  const { formatGarmentType } = useFormatters();
  const showToast = useToast();
  const updateJournal = useJournalStore((state) => state.updateJournal);
  const updateProject = useJournalStore((state) => state.updateProject);
  const [projectId] = useState(() => route.params.projectId ?? createUuid());
  const project = useProjectRecords(projectId)?.project;
  const { control, formState, handleSubmit } = useSchemaForm(
    projectFormSchema,
    project ?? EMPTY_VALUES
  );

  async function saveProject(values: ProjectFormValues): Promise<void> {
    if (project) {
      await updateProject(projectId, (records) => patchProject(records, values));
      navigation.goBack();
    } else {
      await updateJournal((journal, { now }) =>
        putProject(journal, createProjectRecords({ ...values, id: projectId }, now))
      );
      navigation.replace("ProjectDetail", { projectId });
    }
    showToast({ message: t("projects.editor.saved") });
  }

  return (
    <EditorScreen
      title={t(route.params.projectId ? "projects.editProject" : "projects.newProject")}
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveProject)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("projects.editor.name")}
        placeholder={t("projects.editor.namePlaceholder")}
        requiredMessage={t("projects.editor.nameRequired")}
      />
      <FormChoiceField
        control={control}
        name="garmentType"
        label={t("projects.editor.garmentType")}
        customLabel={t("projects.editor.customGarmentType")}
        listKeys={GARMENT_TYPES}
        formatKey={formatGarmentType}
      />
      <FormTextField
        control={control}
        name="patternSource"
        label={t("projects.editor.patternSource")}
        placeholder={t("projects.editor.patternSourcePlaceholder")}
      />
      <FormTextField
        control={control}
        name="sizeCut"
        label={t("projects.editor.sizeCut")}
        placeholder={t("projects.editor.sizeCutPlaceholder")}
      />
      <FormTextField control={control} name="notes" label={t("projects.editor.notes")} multiline />
    </EditorScreen>
  );
}
