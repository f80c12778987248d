import type { SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Banner, spacing } from "@/design-system";
import { listPermanentMasks, type PhotoEdit } from "@/domain/photoEdit";
import { getImageSize } from "@/services/photos/imageRendering";
import { useEditor } from "@/shared/forms/useEditor";
import { BusyOverlay } from "@/shared/photos/BusyOverlay";

import { EditorCanvas } from "./EditorCanvas";
import { EditorPanel } from "./EditorPanel";
import { usePhotoEditor, type PhotoEditorOptions } from "../hooks/usePhotoEditor";

interface EditorWorkspaceProps extends Omit<PhotoEditorOptions, "sourceSize"> {
  image: SkImage;
  onSave: (edit: PhotoEdit) => Promise<void>;
}

export function EditorWorkspace({ image, onSave, ...options }: EditorWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const sourceSize = getImageSize(image);
  const editor = usePhotoEditor({ ...options, sourceSize });
  const { isSaving, hasSaveFailed } = useEditor({
    title: t("photos.editor.title"),
    isDirty: editor.canUndo,
    onSave() {
      Keyboard.dismiss();
      return onSave(editor.edit);
    },
  });
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.workspace}>
      {hasSaveFailed && (
        <View style={styles.saveError}>
          <Banner tone="error" message={t("common.saveFailed")} />
        </View>
      )}
      <EditorCanvas editor={editor} image={image} />
      <EditorPanel
        editor={editor}
        sourceSize={sourceSize}
        hasPermanentMasks={listPermanentMasks(options.photo).length > 0}
      />
      {isSaving && <BusyOverlay title={t("photos.editor.saving")} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  saveError: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
