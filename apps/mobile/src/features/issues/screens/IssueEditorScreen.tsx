import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner, useToast } from "@/design-system";
import { saveIssue } from "@/domain/issueEditing";
import { listIssueHistory } from "@/domain/issueHistory";
import { deleteIssues } from "@/domain/issues";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import type { Issue } from "@/domain/schemas/issue";
import type { ScreenProps } from "@/navigation/types";
import { CloseScreen } from "@/shared/components/CloseScreen";
import { EditorScreen } from "@/shared/forms/EditorScreen";
import { useSchemaForm } from "@/shared/forms/useSchemaForm";
import { useJournalStore, usePreferencesStore, useProjectRecords } from "@/stores/AppStores";

import { AlterationBlocks } from "../components/AlterationBlocks";
import { DeleteRow } from "../components/DeleteRow";
import { IssueHistory } from "../components/IssueHistory";
import { IssueStatusFields } from "../components/IssueStatusFields";
import { IssueTextFields } from "../components/IssueTextFields";
import { MarkerField } from "../components/MarkerField";
import { useGuidePrefill } from "../hooks/useGuidePrefill";
import { useStatusReset } from "../hooks/useStatusReset";
import {
  createIssueFormSchema,
  createNewIssueValues,
  createSavedIssueValues,
  findPendingResolution,
  type IssueFormOutput,
} from "../issueForm";

export function IssueEditorScreen(props: ScreenProps<"IssueEditor">): ReactElement {
  const { projectId, issueId } = props.route.params;
  const records = useProjectRecords(projectId);
  const issue = records && findById(records.issues, issueId);
  if (!records || (issueId !== undefined && !issue)) return <CloseScreen />;
  return <IssueEditor {...props} records={records} issue={issue} />;
}

interface IssueEditorProps extends ScreenProps<"IssueEditor"> {
  records: ProjectRecords;
  issue: Issue | undefined;
}

function IssueEditor({ navigation, route, records, issue }: IssueEditorProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateProject = useJournalStore((state) => state.updateProject);
  const unit = usePreferencesStore((state) => state.preferences.preferredUnit);
  const { projectId, fittingId, suggestion, guideEntryId } = route.params;
  const [initialValues] = useState(() =>
    issue
      ? createSavedIssueValues(records, issue, fittingId, unit)
      : createNewIssueValues(records, route.params, unit)
  );
  const form = useSchemaForm(createIssueFormSchema(t), initialValues);
  useGuidePrefill(form, guideEntryId);
  useStatusReset(form);
  const resolvingFitting = issue && findPendingResolution(records, issue);

  async function saveValues(values: IssueFormOutput): Promise<void> {
    await updateProject(projectId, (current, context) =>
      saveIssue(current, { ...values, fittingId, suggestion }, context)
    );
    navigation.goBack();
    showToast({ message: t("issues.saved") });
  }

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={t(issue ? "issues.editTitle" : "issues.newTitle")}
        isDirty={form.formState.isDirty}
        onSave={form.handleSubmit(saveValues)}
      >
        {suggestion && <Banner icon="sparkles-outline" message={t("issues.fromSuggestion")} />}
        {resolvingFitting && (
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            message={t("issues.solvedWithoutChange", { round: resolvingFitting.round })}
          />
        )}
        <IssueTextFields
          target={{ projectId, fittingId }}
          hasGuideHint={initialValues.title === ""}
        />
        <MarkerField records={records} fittingId={fittingId} />
        <IssueStatusFields />
        <AlterationBlocks
          records={records}
          fittingId={fittingId}
          unit={unit}
          autoFocus={resolvingFitting !== undefined}
        />
        {issue && (
          <>
            <IssueHistory entries={listIssueHistory(records, issue)} />
            <DeleteRow
              projectId={projectId}
              label={t("issues.deletion.action")}
              title={t("issues.deletion.title")}
              message={t("issues.deletion.message")}
              successMessage={t("issues.deletion.done")}
              update={(current) => deleteIssues(current, [issue.id])}
            />
          </>
        )}
      </EditorScreen>
    </FormProvider>
  );
}
