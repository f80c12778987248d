import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConfirmation } from "@/design-system";
import { getGuideIssueText } from "@/domain/fitGuide/guideIssue";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { ScreenProps } from "@/navigation/types";

import type { IssueFormValues } from "../issueForm";

const PREFILLED_FIELD_NAMES = ["title", "area", "description"] as const;

/** Fills the form from the guide entry in the route. The user's own text is replaced only on request. */
export function useGuidePrefill(
  { getValues, setValue }: Pick<UseFormReturn<IssueFormValues>, "getValues" | "setValue">,
  guideEntryId: string | undefined
): void {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation<ScreenProps<"IssueEditor">["navigation"]>();
  const requestConfirmation = useConfirmation();

  const applyEntry = useEffectEvent(async (entryId: string): Promise<void> => {
    const guideText = getGuideIssueText(entryId, language);
    if (!guideText) return;
    const values = getValues();
    const previousText = getGuideIssueText(values.guideEntryId, language);
    const typedFieldNames = PREFILLED_FIELD_NAMES.filter(
      (name) => !["", guideText[name], previousText?.[name]].includes(values[name].trim())
    );
    const canReplace =
      typedFieldNames.length === 0 ||
      (await requestConfirmation({
        title: t("issues.guide.replaceTitle"),
        message: t("issues.guide.replaceMessage", { title: guideText.title }),
        confirmLabel: t("issues.guide.replace"),
        cancelLabel: t("issues.guide.keep"),
      }));
    setValue("guideEntryId", entryId, { shouldDirty: true });
    for (const name of PREFILLED_FIELD_NAMES) {
      if (canReplace || !typedFieldNames.includes(name)) {
        setValue(name, guideText[name], { shouldDirty: true, shouldValidate: true });
      }
    }
  });

  useEffect(() => {
    if (guideEntryId === undefined) return;
    // Clearing the parameter lets the guide return the same entry a second time.
    navigation.setParams({ guideEntryId: undefined });
    void applyEntry(guideEntryId);
  }, [guideEntryId, navigation]);
}
