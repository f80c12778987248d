import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Text, useToast } from "@/design-system";
import { deleteAlteration, saveAlteration, type AlterationDetails } from "@/domain/alterations";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import type { Alteration } from "@/domain/schemas/alteration";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { ScreenProps } from "@/navigation/types";
import { CloseScreen } from "@/shared/components/CloseScreen";
import { EditorScreen } from "@/shared/forms/EditorScreen";
import { useSchemaForm } from "@/shared/forms/useSchemaForm";
import { useJournalStore, usePreferencesStore, useProjectRecords } from "@/stores/AppStores";

import {
  createAlterationFormSchema,
  createAlterationInput,
  createBlankAlterationInput,
} from "../alterationForm";
import { AlterationDescriptionField } from "../components/AlterationDescriptionField";
import { AmountFields, PlacementFields } from "../components/AlterationFields";
import { DeleteRow } from "../components/DeleteRow";
import { ReversalField } from "../components/ReversalField";

export function AlterationEditorScreen(props: ScreenProps<"AlterationEditor">): ReactElement {
  const { projectId, alterationId } = props.route.params;
  const records = useProjectRecords(projectId);
  const alteration = records && findById(records.alterations, alterationId);
  if (!records || (alterationId !== undefined && !alteration)) return <CloseScreen />;
  return <AlterationEditor {...props} records={records} alteration={alteration} />;
}

interface AlterationEditorProps extends ScreenProps<"AlterationEditor"> {
  records: ProjectRecords;
  alteration: Alteration | undefined;
}

function AlterationEditor({
  navigation,
  route,
  records,
  alteration,
}: AlterationEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatRound } = useFormatters();
  const showToast = useToast();
  const updateProject = useJournalStore((state) => state.updateProject);
  const unit = usePreferencesStore((state) => state.preferences.preferredUnit);
  const { projectId, fittingId } = route.params;
  const [input] = useState(() =>
    alteration
      ? createAlterationInput(alteration, unit)
      : createBlankAlterationInput(fittingId, unit)
  );
  const form = useSchemaForm(createAlterationFormSchema(t), { alterations: [input] });

  async function saveValues({ alterations }: { alterations: AlterationDetails[] }): Promise<void> {
    await updateProject(projectId, (current, context) =>
      alterations.reduce((result, details) => saveAlteration(result, details, context), current)
    );
    navigation.goBack();
    showToast({ message: t("alterations.saved") });
  }

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={t(alteration ? "alterations.editTitle" : "alterations.newTitle")}
        isDirty={form.formState.isDirty}
        onSave={form.handleSubmit(saveValues)}
      >
        <Text variant="note" color="textTertiary" align="center">
          {joinDetails([
            formatRound(findById(records.fittings, input.fittingId)?.round ?? null),
            findById(records.issues, alteration?.issueId)?.title,
          ])}
        </Text>
        <AlterationDescriptionField index={0} alterations={records.alterations} />
        <AmountFields index={0} />
        <PlacementFields index={0} />
        {alteration && (
          <>
            <ReversalField index={0} fittings={records.fittings} fittingId={fittingId} />
            <DeleteRow
              projectId={projectId}
              label={t("alterations.deletion.action")}
              title={t("alterations.deletion.title")}
              message={t("alterations.deletion.message")}
              successMessage={t("alterations.deletion.done")}
              update={(current) => deleteAlteration(current, alteration.id)}
            />
          </>
        )}
      </EditorScreen>
    </FormProvider>
  );
}
