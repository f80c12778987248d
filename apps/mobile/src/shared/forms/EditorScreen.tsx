import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner, Column, spacing } from "@/design-system";

import { useEditor, type EditorOptions } from "./useEditor";

/** Leaves room above the keyboard for the focused field's error and accessory keys. */
const KEYBOARD_CLEARANCE = 96;

/** A full-screen form with the editor header. */
export function EditorScreen({
  children,
  ...options
}: PropsWithChildren<EditorOptions>): ReactElement {
  const { t } = useTranslation();
  const { hasSaveFailed } = useEditor(options);
  return (
    <Column fill>
      {hasSaveFailed && (
        <View style={styles.saveError}>
          <Banner tone="error" message={t("common.saveFailed")} />
        </View>
      )}
      <FormScrollView>{children}</FormScrollView>
    </Column>
  );
}

/** Scrolls so that the keyboard never covers the focused field. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <Column gap="lg" style={[styles.form, { paddingBottom: insets.bottom + spacing.section }]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  saveError: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  form: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
