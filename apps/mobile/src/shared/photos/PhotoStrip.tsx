import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import {
  ActionSheet,
  createStyles,
  Field,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
  useToast,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import type { Photo } from "@/domain/schemas/photo";
import { useServices } from "@/services/DeviceServices";
import { useFittingDraftStore, useStores } from "@/stores/AppStores";
import { applyDraftPhotos, removeDraftPhoto } from "@/stores/fittingDraftActions";

import { PhotoImage } from "./PhotoImage";
import { PhotoImportBanner } from "./PhotoImportBanner";
import { usePhotoImport } from "./usePhotoImport";
import { ViewAngleLabel } from "./ViewAngleLabel";

interface PhotoStripProps {
  records: ProjectRecords;
  fittingId: string;
}

/** The photos of the fitting draft, with a tile that adds more. */
export function PhotoStrip({ records, fittingId }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { state, importPhotos } = usePhotoImport();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const draft = useFittingDraftStore((draftState) => draftState.draft);
  const photos = filterByFitting(applyDraftPhotos(records, draft).photos, fittingId);
  const isImporting = state.status === "importing";

  function removePhoto(photo: Photo): void {
    removeDraftPhoto(stores, services, records.project.id, photo).catch(() =>
      showToast({ message: t("common.saveFailed"), isError: true })
    );
  }

  return (
    <Field label={t("photos.title")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        <Touchable
          disabled={isImporting}
          onPress={() => setIsChoosingSource(true)}
          style={[styles.tile, styles.addTile]}
        >
          {isImporting ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="camera-outline" size={26} color="primary" />
          )}
          <Text variant="label" color="primary" align="center">
            {t("photos.addPhoto")}
          </Text>
        </Touchable>
        {photos.map((photo, index) => (
          <PhotoImage key={photo.id} fileName={photo.thumbnailUri} style={styles.tile}>
            <ViewAngleLabel viewAngle={photo.viewAngle} />
            <Touchable
              aria-label={t("photos.removePhoto", { number: index + 1 })}
              onPress={() => removePhoto(photo)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </PhotoImage>
        ))}
      </ScrollView>
      <PhotoImportBanner state={state} />
      {isChoosingSource && (
        <ActionSheet
          title={t("photos.addPhoto")}
          onClose={() => setIsChoosingSource(false)}
          actions={[
            {
              label: t("photos.source.camera"),
              icon: "camera-outline",
              onPress: () => importPhotos("camera"),
            },
            {
              label: t("photos.source.library"),
              icon: "images-outline",
              onPress: () => importPhotos("library"),
            },
          ]}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  tile: { width: 104, minHeight: 136 },
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: 6,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.surface },
}));
