import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useToast } from "@/design-system";
import { setWearableFitting } from "@/domain/fittings";
import type { ProjectRecords } from "@/domain/journal";
import { patchProject } from "@/domain/projects";
import { findById } from "@/domain/recordList";
import { projectSchema } from "@/domain/schemas/project";
import type { ScreenProps } from "@/navigation/types";
import { FormDictationField } from "@/shared/dictation/FormDictationField";
import { EditorScreen } from "@/shared/forms/EditorScreen";
import { useSchemaForm } from "@/shared/forms/useSchemaForm";
import { useJournalStore, useProjectRecords } from "@/stores/AppStores";

import { PatternChangesSection } from "../components/PatternChangesSection";
import { WearableCard } from "../components/WearableCard";

const finalNotesSchema = projectSchema.pick({
  wearableFittingId: true,
  finalFitNotes: true,
  cuttingNotes: true,
});
type FinalNotesValues = z.infer<typeof finalNotesSchema>;

export function FinalNotesScreen(props: ScreenProps<"FinalNotes">): ReactElement | null {
  const records = useProjectRecords(props.route.params.projectId);
  return records ? <FinalNotesEditor {...props} records={records} /> : null;
}

function FinalNotesEditor({
  navigation,
  records,
}: ScreenProps<"FinalNotes"> & { records: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateProject = useJournalStore((state) => state.updateProject);
  const { control, formState, handleSubmit } = useSchemaForm(
    finalNotesSchema,
    finalNotesSchema.parse(records.project)
  );
  const {
    field: { value: selectedFittingId, onChange: selectFitting },
  } = useController({ control, name: "wearableFittingId" });
  const wearableFitting = findById(records.fittings, selectedFittingId);

  async function saveNotes({ wearableFittingId, ...notes }: FinalNotesValues): Promise<void> {
    await updateProject(records.project.id, (current) =>
      setWearableFitting(patchProject(current, notes), wearableFittingId)
    );
    navigation.goBack();
    showToast({ message: t("finalNotes.saved") });
  }

  return (
    <EditorScreen
      title={t("finalNotes.title")}
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveNotes)}
    >
      <WearableCard records={records} fitting={wearableFitting} onChange={selectFitting} />
      <PatternChangesSection records={records} wearableFitting={wearableFitting} />
      <FormDictationField
        control={control}
        name="finalFitNotes"
        label={t("finalNotes.fitNotes")}
        placeholder={t("finalNotes.fitNotesPlaceholder")}
      />
      <FormDictationField
        control={control}
        name="cuttingNotes"
        label={t("finalNotes.cuttingNotes")}
        placeholder={t("finalNotes.cuttingNotesPlaceholder")}
      />
    </EditorScreen>
  );
}
