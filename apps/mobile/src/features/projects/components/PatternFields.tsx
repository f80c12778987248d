import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GARMENT_TYPES } from "@/domain/vocabulary";
import { useFormatters } from "@/i18n/LanguageProvider";
import { FormChoiceField } from "@/shared/forms/FormChoiceField";
import { FormTextField } from "@/shared/forms/FormTextField";

import type { ProjectFormControl } from "../projectForm";

export function PatternFields({ control }: { control: ProjectFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatGarmentType } = useFormatters();
  return (
    <>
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
    </>
  );
}
