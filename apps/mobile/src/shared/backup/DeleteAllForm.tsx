import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Card, TextField, useToast } from "@/design-system";
import { normalizeSearchText } from "@/domain/searchText";
import { useServices } from "@/services/DeviceServices";
import { useJournalStore, useStores } from "@/stores/AppStores";
import { deleteAllData } from "@/stores/deleteAllData";

import { JournalCounts } from "./JournalCounts";
import { ScreenIntro } from "../components/ScreenIntro";
import { FormScrollView } from "../forms/EditorScreen";

/** The deletion unmounts every screen, and the app then opens as on a fresh install. */
export function DeleteAllForm({ onBackUp }: { onBackUp?: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const services = useServices();
  const stores = useStores();
  const journal = useJournalStore((state) => state.journal);
  const [typedText, setTypedText] = useState("");
  const [status, setStatus] = useState<"idle" | "deleting" | "failed">("idle");
  const keyword = t("backup.deleteAll.keyword");
  const isConfirmed = normalizeSearchText(typedText).trim() === normalizeSearchText(keyword);

  async function confirmDeletion(): Promise<void> {
    setStatus("deleting");
    // The cached quota belongs to the install ID that is about to be replaced.
    queryClient.clear();
    try {
      await deleteAllData(stores, services);
      showToast({ message: t("backup.deleteAll.done") });
    } catch {
      setStatus("failed");
    }
  }

  return (
    <FormScrollView>
      <ScreenIntro title={t("backup.deleteAll.headline")} message={t("backup.deleteAll.message")} />
      {journal.size > 0 && (
        <Card>
          <JournalCounts journal={journal} />
          {onBackUp && (
            <Button
              variant="secondary"
              size="small"
              label={t("backup.deleteAll.backUpFirst")}
              onPress={onBackUp}
            />
          )}
        </Card>
      )}
      <Banner message={t("backup.deleteAll.retained")} />
      <TextField
        label={t("backup.deleteAll.prompt", { keyword })}
        value={typedText}
        error={status === "failed" ? t("backup.deleteAll.failed") : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={setTypedText}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t("backup.deleteAll.confirm")}
        isDisabled={!isConfirmed}
        isLoading={status === "deleting"}
        onPress={confirmDeletion}
      />
    </FormScrollView>
  );
}
