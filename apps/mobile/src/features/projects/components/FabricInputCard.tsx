import type { ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, Disclosure, IconButton, spacing, SwitchRow } from "@/design-system";
import { FormTextField } from "@/shared/forms/FormTextField";

import type { ProjectFormControl } from "../projectForm";

const DETAIL_KEYS = ["fiber", "weight", "stretch"] as const;

interface FabricInputCardProps {
  control: ProjectFormControl;
  index: number;
  isInitiallyOpen: boolean;
  onRemove: () => void;
}

export function FabricInputCard({
  control,
  index,
  isInitiallyOpen,
  onRemove,
}: FabricInputCardProps): ReactElement {
  const { t } = useTranslation();
  const path = `fabrics.${index}` as const;
  const { field: privacyField } = useController({ control, name: `${path}.isPrivate` });
  const errors = useFormState({ control, name: path }).errors.fabrics?.[index];
  const number = index + 1;

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name={`${path}.name`}
        label={t("projects.fabrics.name", { number })}
        placeholder={t("projects.fabrics.namePlaceholder")}
        trailing={
          <IconButton
            icon="trash-outline"
            color="textTertiary"
            label={t("projects.fabrics.remove", { number })}
            onPress={onRemove}
          />
        }
      />
      <Disclosure
        label={t("projects.fabrics.details")}
        isInitiallyOpen={isInitiallyOpen}
        isForcedOpen={Boolean(errors?.fiber ?? errors?.weight ?? errors?.stretch)}
      >
        {DETAIL_KEYS.map((key) => (
          <FormTextField
            key={key}
            control={control}
            name={`${path}.${key}`}
            label={t(`projects.fabrics.${key}`)}
            placeholder={t(`projects.fabrics.${key}Placeholder`)}
            keyboardType={key === "stretch" ? "numbers-and-punctuation" : "default"}
          />
        ))}
        <SwitchRow
          title={t("projects.fabrics.private")}
          subtitle={t("projects.fabrics.privateHint")}
          value={privacyField.value}
          onChange={privacyField.onChange}
        />
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
