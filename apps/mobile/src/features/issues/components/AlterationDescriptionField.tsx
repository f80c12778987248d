import { useState, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Column, createStyles, Icon, ListRow, radii, spacing } from "@/design-system";
import { listAlterationSuggestions } from "@/domain/alterations";
import { removeById } from "@/domain/recordList";
import type { Alteration } from "@/domain/schemas/alteration";
import { useFormatters } from "@/i18n/LanguageProvider";
import { FormTextField } from "@/shared/forms/FormTextField";

import type { AlterationFormValues } from "../alterationForm";

const MAX_SUGGESTION_COUNT = 3;
/** Two alterations are summed only if these match as well as the description. */
const PLACEMENT_FIELD_NAMES = ["area", "amountBasis", "bodySide"] as const;

interface AlterationDescriptionFieldProps {
  index: number;
  /** The project's saved alterations. */
  alterations: readonly Alteration[];
  autoFocus?: boolean;
}

/** The description, which suggests the project's earlier ones once it has been focused. */
export function AlterationDescriptionField({
  index,
  alterations,
  autoFocus,
}: AlterationDescriptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatPlacement } = useFormatters();
  const styles = useStyles();
  const { control, setValue } = useFormContext<AlterationFormValues>();
  const input = useWatch({ control, name: `alterations.${index}` });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = isSuggesting
    ? listAlterationSuggestions(removeById(alterations, input.id), input.description)
    : [];

  function applySuggestion(suggestion: Alteration): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setIsSuggesting(false);
    setValue(`alterations.${index}.description`, suggestion.description, options);
    for (const name of PLACEMENT_FIELD_NAMES) {
      if (!input[name]) setValue(`alterations.${index}.${name}`, suggestion[name], options);
    }
  }

  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name={`alterations.${index}.description`}
        label={t("alterations.description")}
        placeholder={t("alterations.descriptionPlaceholder")}
        autoFocus={autoFocus}
        onFocus={() => setIsSuggesting(true)}
      />
      {suggestions.length > 0 && (
        <Column style={styles.suggestions}>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <ListRow
              key={suggestion.id}
              title={suggestion.description}
              titleColor="primary"
              subtitle={formatPlacement(suggestion)}
              leading={<Icon name="time-outline" color="textTertiary" />}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  suggestions: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
