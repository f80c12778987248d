import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  ColorSchemeContext,
  IconButton,
  playHaptic,
  useConfirmation,
  useHardwareBack,
  useTheme,
} from "@/design-system";
import type { AppNavigation } from "@/navigation/types";

export interface EditorOptions {
  title: string;
  isDirty: boolean;
  /** Validates, saves and leaves the screen. A rejection keeps the editor open with its input. */
  onSave: () => Promise<void>;
  /** Runs when the user leaves without saving. */
  onCancel?: () => void;
}

export interface EditorState {
  isSaving: boolean;
  hasSaveFailed: boolean;
}

/** Gives a screen the editor header (close, title, Save) and asks before unsaved input is lost. */
export function useEditor({ title, isDirty, onSave, onCancel }: EditorOptions): EditorState {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const navigation = useNavigation<AppNavigation>();
  const requestConfirmation = useConfirmation();
  const [saveStatus, setSaveStatus] = useState<"idle" | "saving" | "failed">("idle");
  const isSaving = saveStatus === "saving";
  // A second tap, and the navigation inside onSave, can both arrive before the next render.
  const isSavingRef = useRef(false);
  // The header reads onSave through a ref so that a keystroke does not re-render the navigator.
  const onSaveRef = useRef(onSave);
  useLayoutEffect(() => {
    onSaveRef.current = onSave;
  });

  useLayoutEffect(() => {
    async function handleSave(): Promise<void> {
      if (isSavingRef.current || !navigation.isFocused()) return;
      isSavingRef.current = true;
      setSaveStatus("saving");
      playHaptic();
      try {
        await onSaveRef.current();
        setSaveStatus("idle");
      } catch {
        setSaveStatus("failed");
      } finally {
        isSavingRef.current = false;
      }
    }
    // The header renders outside the screen's layout, which can override the scheme.
    navigation.setOptions({
      title,
      headerLeft: () => (
        <ColorSchemeContext value={scheme}>
          <IconButton
            icon="close"
            label={t("common.close")}
            isDisabled={isSaving}
            onPress={() => navigation.goBack()}
          />
        </ColorSchemeContext>
      ),
      headerRight: () => (
        <ColorSchemeContext value={scheme}>
          <Button
            variant="text"
            size="small"
            label={t("common.save")}
            isDisabled={isSaving}
            onPress={handleSave}
          />
        </ColorSchemeContext>
      ),
    });
  }, [navigation, title, isSaving, scheme, t]);

  // Leaving during a save would lose the input if the save fails.
  useHardwareBack(null, isSaving);

  async function cancelEditing(action: NavigationAction): Promise<void> {
    const canLeave =
      !isDirty ||
      (await requestConfirmation({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    if (!canLeave) return;
    onCancel?.();
    navigation.dispatch(action);
  }

  usePreventRemove(isDirty || onCancel !== undefined, ({ data }) => {
    if (isSavingRef.current) navigation.dispatch(data.action);
    else void cancelEditing(data.action);
  });

  return { isSaving, hasSaveFailed: saveStatus === "failed" };
}
