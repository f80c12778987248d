import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BODY_AREAS } from "@/domain/vocabulary";
import { useFormatters } from "@/i18n/LanguageProvider";
import { FormChoiceField } from "@/shared/forms/FormChoiceField";
import type { FormTextBinding } from "@/shared/forms/FormTextField";

export function BodyAreaField<Values extends FieldValues, Output>(
  binding: FormTextBinding<Values, Output>
): ReactElement {
  const { t } = useTranslation();
  const { formatBodyArea } = useFormatters();
  return (
    <FormChoiceField
      {...binding}
      layout="scroll"
      label={t("issues.area")}
      customLabel={t("issues.customArea")}
      listKeys={BODY_AREAS}
      formatKey={formatBodyArea}
    />
  );
}
