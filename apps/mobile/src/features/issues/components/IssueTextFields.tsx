import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Icon, IconButton, ListCard, ListRow } from "@/design-system";
import { getGuideIssueText } from "@/domain/fitGuide/guideIssue";
import { useFormatters } from "@/i18n/LanguageProvider";
import type { AppNavigation } from "@/navigation/types";
import { FormTextField } from "@/shared/forms/FormTextField";

import type { IssueFormValues } from "../issueForm";
import { BodyAreaField } from "./BodyAreaField";

interface IssueTextFieldsProps {
  /** Tells the fit guide which editor to return to. */
  target: { projectId: string; fittingId: string };
  hasGuideHint: boolean;
}

/** The title, area and description, with the links to the fit guide that can fill them. */
export function IssueTextFields({ target, hasGuideHint }: IssueTextFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation<AppNavigation>();
  const { control } = useFormContext<IssueFormValues>();
  const entryId = useWatch({ control, name: "guideEntryId" });
  const guideText = getGuideIssueText(entryId, language);
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t("issues.title")}
        placeholder={t("issues.titlePlaceholder")}
        requiredMessage={t("issues.titleRequired")}
        hint={hasGuideHint && !guideText ? t("issues.guide.hint") : undefined}
        trailing={
          <IconButton
            icon="book-outline"
            label={t("issues.guide.open")}
            onPress={() => navigation.push("FitGuide", { target })}
          />
        }
      />
      <BodyAreaField control={control} name="area" />
      <FormTextField
        control={control}
        name="description"
        label={t("issues.description")}
        placeholder={t("issues.descriptionPlaceholder")}
        multiline
      />
      {entryId !== null && guideText && (
        <ListCard>
          <ListRow
            title={t("issues.guide.openEntry")}
            subtitle={guideText.title}
            leading={<Icon name="book-outline" color="primary" />}
            trailing={<Icon name="chevron-forward" size={18} color="textTertiary" />}
            onPress={() => navigation.push("FitGuideEntry", { entryId, target })}
          />
        </ListCard>
      )}
    </>
  );
}
