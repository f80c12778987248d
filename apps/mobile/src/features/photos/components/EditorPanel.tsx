import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Banner, Column, sizes, spacing, SwitchRow, useAnnouncement } from "@/design-system";
import { cropRegions, type Size } from "@/domain/photoGeometry";

import { CropControls } from "./CropControls";
import { EditorToolbar } from "./EditorToolbar";
import { MarkerControls } from "./MarkerControls";
import { MaskControls } from "./MaskControls";
import { ViewAngleControls } from "./ViewAngleControls";
import type { PhotoEditor } from "../hooks/usePhotoEditor";

interface EditorPanelProps {
  editor: PhotoEditor;
  sourceSize: Size;
  hasPermanentMasks: boolean;
}

/** Everything below the photo. With the keyboard open, only the tool's own controls remain. */
export function EditorPanel({
  editor,
  sourceSize,
  hasPermanentMasks,
}: EditorPanelProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { edit, tool } = editor;
  const removedMarkerCount = edit.markers.length - cropRegions(edit.markers, edit.crop).length;
  const cropWarning =
    removedMarkerCount > 0
      ? t("photos.crop.removedMarkers", { count: removedMarkerCount })
      : undefined;
  useAnnouncement(cropWarning);

  const originalSetting = hasPermanentMasks ? (
    <Column style={styles.notice}>
      <Banner icon="lock-closed-outline" message={t("photos.editor.permanentMasks")} />
    </Column>
  ) : (
    <SwitchRow
      title={t("photos.editor.keepOriginal")}
      subtitle={t(
        edit.keepsOriginal ? "photos.editor.originalKept" : "photos.editor.originalDiscarded"
      )}
      titleColor="textSecondary"
      value={edit.keepsOriginal}
      onChange={(keepsOriginal) => editor.updateEdit(() => ({ keepsOriginal }))}
    />
  );

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        {cropWarning !== undefined && !isKeyboardVisible && (
          <Banner tone="warning" message={cropWarning} />
        )}
        <Column justify="center" style={styles.controls}>
          {tool === "crop" && <CropControls editor={editor} sourceSize={sourceSize} />}
          {tool === "mask" && <MaskControls editor={editor} />}
          {tool === "marker" && <MarkerControls editor={editor} />}
          {tool === "viewAngle" && <ViewAngleControls editor={editor} />}
        </Column>
        {!isKeyboardVisible && originalSetting}
      </ScrollView>
      {!isKeyboardVisible && <EditorToolbar editor={editor} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  controls: { minHeight: sizes.input, marginTop: spacing.sm, marginBottom: spacing.xs },
  notice: { paddingVertical: spacing.xs },
});
