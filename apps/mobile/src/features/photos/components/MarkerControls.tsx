import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import {
  IconButton,
  NumberPin,
  Row,
  spacing,
  Text,
  useFieldStyles,
  useTheme,
} from "@/design-system";
import { findById, patchById } from "@/domain/recordList";
import { MAX_MARKER_LABEL_LENGTH } from "@/domain/schemas/photo";

import { AddShapeRow } from "./AddShapeRow";
import type { PhotoEditor } from "../hooks/usePhotoEditor";

export function MarkerControls({ editor }: { editor: PhotoEditor }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const marker = findById(editor.scene.markers, editor.selectedId);

  function setLabel(id: string, label: string): void {
    editor.updateEdit(({ markers }) => ({ markers: patchById(markers, id, { label }) }), id);
  }

  if (!marker) {
    return (
      <AddShapeRow
        hint={t("photos.marker.hint")}
        label={t("photos.marker.add")}
        onPress={() => editor.addMarkerAt({ x: 0.5, y: 0.5 })}
      />
    );
  }
  return (
    <Row gap="sm">
      <NumberPin number={marker.n} />
      <Row fill gap="sm" style={[fieldStyles.frame, styles.frame]}>
        <TextInput
          key={marker.id}
          aria-label={t("photos.marker.label", { number: marker.n })}
          placeholder={t("photos.marker.placeholder")}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          returnKeyType="done"
          autoFocus={marker.label === ""}
          maxLength={MAX_MARKER_LABEL_LENGTH}
          value={marker.label}
          onChangeText={(label) => setLabel(marker.id, label)}
          onSubmitEditing={() => editor.selectShape(null)}
          style={[fieldStyles.input, styles.input]}
        />
        <Text variant="caption" color="textTertiary" style={styles.length}>
          {marker.label.length}/{MAX_MARKER_LABEL_LENGTH}
        </Text>
      </Row>
      <IconButton
        icon="trash-outline"
        color="text"
        label={t("photos.marker.delete")}
        onPress={() => editor.deleteShape(marker.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.md },
  input: { minHeight: 46, paddingVertical: spacing.sm },
  length: { flexShrink: 0 },
});
