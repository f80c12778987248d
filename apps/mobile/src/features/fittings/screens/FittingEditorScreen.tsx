import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner, useToast } from "@/design-system";
import { getNextRound } from "@/domain/fittingChain";
import { listChainIssues } from "@/domain/issueHistory";
import { isIssueUnresolved } from "@/domain/issues";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";
import type { FittingDetails } from "@/domain/schemas/fitting";
import type { ScreenProps } from "@/navigation/types";
import { useServices } from "@/services/DeviceServices";
import { FormDictationField } from "@/shared/dictation/FormDictationField";
import { EditorScreen } from "@/shared/forms/EditorScreen";
import { FormTextField } from "@/shared/forms/FormTextField";
import { PhotoStrip } from "@/shared/photos/PhotoStrip";
import { useFittingDraftStore, useProjectRecords, useStores } from "@/stores/AppStores";
import { commitDraft, discardDraft } from "@/stores/fittingDraftActions";

import { FabricField } from "../components/FabricField";
import { GuidanceCard } from "../components/GuidanceCard";
import { PreviousChanges } from "../components/PreviousChanges";
import { RoundFields } from "../components/RoundFields";
import { useFittingForm } from "../hooks/useFittingForm";

export function FittingEditorScreen(props: ScreenProps<"FittingEditor">): ReactElement | null {
  const records = useProjectRecords(props.route.params.projectId);
  return records ? <FittingEditor {...props} records={records} /> : null;
}

function FittingEditor({
  navigation,
  route,
  records,
}: ScreenProps<"FittingEditor"> & { records: ProjectRecords }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const { projectId } = route.params;
  const { form, fittingId, isRestored } = useFittingForm(records, route.params);
  const { control, formState, handleSubmit } = form;
  const hasPhotoChanges = useFittingDraftStore(
    ({ draft }) => draft !== null && draft.addedPhotos.length + draft.removedPhotoIds.length > 0
  );
  const savedFitting = findById(records.fittings, fittingId);
  const round = savedFitting?.round ?? getNextRound(records.fittings);
  const previousFittingId = useWatch({ control, name: "previousFittingId" });
  const previousFitting = findById(records.fittings, previousFittingId);
  const openIssueCount = previousFitting
    ? listChainIssues(records, previousFitting.id).filter(isIssueUnresolved).length
    : 0;

  async function saveDetails(details: FittingDetails): Promise<void> {
    await commitDraft(stores, { projectId, fittingId, details });
    if (savedFitting) navigation.goBack();
    else navigation.replace("FittingDetail", { projectId, fittingId });
    showToast({ message: t("fittings.editor.saved") });
  }

  return (
    <EditorScreen
      title={t("vocabulary.round", { round })}
      isDirty={formState.isDirty || hasPhotoChanges || isRestored}
      onSave={handleSubmit(saveDetails)}
      onCancel={() => discardDraft(stores, services)}
    >
      {isRestored && <Banner icon="time-outline" message={t("fittings.editor.draftRestored")} />}
      <RoundFields
        control={control}
        earlierFittings={records.fittings.filter((fitting) => fitting.round < round)}
      />
      <PhotoStrip records={records} fittingId={fittingId} />
      <FabricField control={control} project={records.project} />
      <PreviousChanges records={records} previousFitting={previousFitting} />
      <FormTextField
        control={control}
        name="patternChanges"
        label={t("fittings.patternChanges")}
        placeholder={t("fittings.editor.patternChangesPlaceholder")}
        multiline
      />
      {previousFitting && <GuidanceCard records={records} previousFitting={previousFitting} />}
      <FormDictationField
        control={control}
        name="notes"
        label={t("fittings.notes")}
        placeholder={t("fittings.editor.notesPlaceholder")}
      />
      {openIssueCount > 0 && (
        <Banner
          icon="return-down-forward"
          message={t("fittings.editor.openIssues", { count: openIssueCount })}
        />
      )}
    </EditorScreen>
  );
}
