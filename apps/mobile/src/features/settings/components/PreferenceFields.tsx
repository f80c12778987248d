import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Column,
  Field,
  ListCard,
  SegmentedControl,
  spacing,
  SwitchRow,
  useToast,
} from "@/design-system";
import { measurementUnitSchema } from "@/domain/schemas/project";
import { usePreferencesStore } from "@/stores/AppStores";
import { languagePreferenceSchema, type Preferences } from "@/stores/preferencesStore";

export function PreferenceFields(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const preferences = usePreferencesStore((state) => state.preferences);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  function savePreferences(patch: Partial<Preferences>): void {
    updatePreferences(patch).catch(() =>
      showToast({ message: t("common.saveFailed"), isError: true })
    );
  }

  return (
    <ListCard>
      <Column gap="lg" style={styles.fields}>
        <Field label={t("settings.preferences.language")}>
          <SegmentedControl
            label={t("settings.preferences.language")}
            options={languagePreferenceSchema.options.map((value) => ({
              value,
              label: t(`settings.preferences.languages.${value}`),
            }))}
            value={preferences.language}
            onChange={(language) => savePreferences({ language })}
          />
        </Field>
        <Field label={t("settings.preferences.unit")} hint={t("settings.preferences.unitHint")}>
          <SegmentedControl
            label={t("settings.preferences.unit")}
            options={measurementUnitSchema.options.map((value) => ({
              value,
              label: t(`settings.preferences.units.${value}`),
            }))}
            value={preferences.preferredUnit}
            onChange={(preferredUnit) => savePreferences({ preferredUnit })}
          />
        </Field>
      </Column>
      <SwitchRow
        title={t("settings.preferences.onlineDictation")}
        subtitle={t("settings.preferences.onlineDictationHint")}
        value={preferences.allowsOnlineDictation}
        onChange={(allowsOnlineDictation) => savePreferences({ allowsOnlineDictation })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: spacing.md } });
