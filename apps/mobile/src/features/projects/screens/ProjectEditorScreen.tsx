import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { Banner, Disclosure, useToast } from "@/design-system";
import {
  createProjectRecords,
  patchProject,
  putProject,
  saveProjectDetails,
} from "@/domain/projects";
import type { ScreenProps } from "@/navigation/types";
import { useServices } from "@/services/DeviceServices";
import { FormDictationField } from "@/shared/dictation/FormDictationField";
import { EditorScreen } from "@/shared/forms/EditorScreen";
import { FormTextField } from "@/shared/forms/FormTextField";
import { useSchemaForm } from "@/shared/forms/useSchemaForm";
import { useJournalStore, useProjectRecords } from "@/stores/AppStores";

import { FabricFields } from "../components/FabricFields";
import { PatternFields } from "../components/PatternFields";
import { WearerFields } from "../components/WearerFields";
import { useProjectCopy } from "../hooks/useProjectCopy";
import { createFormValues, createProjectFormSchema, type ProjectDetails } from "../projectForm";

export function ProjectEditorScreen({
  navigation,
  route,
}: ScreenProps<"ProjectEditor">): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useToast();
  const updateJournal = useJournalStore((state) => state.updateJournal);
  const updateProject = useJournalStore((state) => state.updateProject);
  const storedRecords = useProjectRecords(route.params.projectId ?? "");
  const copySource = useProjectRecords(route.params.copyFromProjectId ?? "");
  const copy = useProjectCopy(copySource);
  const [initialRecords] = useState(
    () =>
      storedRecords ??
      copy ??
      createProjectRecords({ id: createUuid(), name: "" }, clock.now().toISOString())
  );
  const { project, fittings } = initialRecords;
  const isNew = route.params.projectId === undefined;
  const schema = useMemo(() => createProjectFormSchema(t), [t]);
  const {
    control,
    formState: { isDirty, errors },
    handleSubmit,
  } = useSchemaForm(schema, createFormValues(project));

  async function saveProject(details: ProjectDetails): Promise<void> {
    if (isNew) {
      await updateJournal((journal, { now }) =>
        putProject(
          journal,
          patchProject(initialRecords, { ...details, createdAt: now, updatedAt: now })
        )
      );
      navigation.replace("ProjectDetail", { projectId: project.id });
    } else {
      await updateProject(project.id, (records) => saveProjectDetails(records, details));
      navigation.goBack();
    }
    showToast({ message: t("projects.editor.saved") });
  }

  return (
    <EditorScreen
      title={t(isNew ? "projects.newProject" : "projects.editProject")}
      isDirty={isDirty}
      onSave={handleSubmit(saveProject)}
    >
      {copySource && (
        <Banner
          icon="copy-outline"
          message={t("projectCopy.editorNotice", { name: copySource.project.name })}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t("projects.editor.name")}
        placeholder={t(
          copySource ? "projectCopy.namePlaceholder" : "projects.editor.namePlaceholder"
        )}
        requiredMessage={t("projects.editor.nameRequired")}
      />
      <PatternFields control={control} />
      <FabricFields control={control} fittings={fittings} />
      <WearerFields control={control} offersMeasurements={isNew} />
      <Disclosure
        label={t("projects.editor.notesAndChanges")}
        isInitiallyOpen={project.notes !== "" || project.basePatternChanges !== ""}
        isForcedOpen={Boolean(errors.notes ?? errors.basePatternChanges)}
      >
        <FormDictationField control={control} name="notes" label={t("projects.editor.notes")} />
        <FormDictationField
          control={control}
          name="basePatternChanges"
          label={t("projects.editor.basePatternChanges")}
          placeholder={t("projects.editor.basePatternChangesPlaceholder")}
        />
      </Disclosure>
    </EditorScreen>
  );
}
