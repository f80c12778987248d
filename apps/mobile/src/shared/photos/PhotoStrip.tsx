import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView } from "react-native";

import {
  ActionSheet,
  Column,
  createStyles,
  Field,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  useConfirmation,
  useTheme,
  useToast,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import { filterByFitting } from "@/domain/recordList";
import type { Photo } from "@/domain/schemas/photo";
import type { AppNavigation } from "@/navigation/types";
import { useServices } from "@/services/DeviceServices";
import { useFittingDraftStore, useStores } from "@/stores/AppStores";
import { applyDraftPhotos, removeDraftPhoto } from "@/stores/fittingDraftActions";

import { PhotoImportStatus } from "./PhotoImportStatus";
import { PhotoTile, TILE_SIZE } from "./PhotoTile";
import { usePhotoImport } from "./usePhotoImport";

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
  const navigation = useNavigation<AppNavigation>();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const draft = useFittingDraftStore((draftState) => draftState.draft);
  const photos = filterByFitting(applyDraftPhotos(records, draft).photos, fittingId);
  const projectId = records.project.id;
  const isImporting = state.status === "picking" || state.status === "importing";

  async function removePhoto(photo: Photo): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("photos.remove.title"),
      message: t("photos.remove.message"),
      confirmLabel: t("photos.remove.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDraftPhoto(stores, services, projectId, photo).catch(() =>
      showToast({ message: t("common.saveFailed"), isError: true })
    );
  }

  return (
    <Column gap="sm">
      <Field label={t("photos.title")} hint={photos.length > 0 ? t("photos.editHint") : undefined}>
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
            style={styles.addTile}
          >
            {isImporting ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Icon name="camera-outline" size={26} color="primary" />
            )}
            <Text variant="label" color="primary" align="center">
              {t("photos.addPhoto")}
            </Text>
          </Touchable>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              number={index + 1}
              onEdit={() => navigation.navigate("PhotoEditor", { projectId, photoId: photo.id })}
              onRemove={() => removePhoto(photo)}
            />
          ))}
        </ScrollView>
      </Field>
      <PhotoImportStatus state={state} />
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
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  addTile: {
    ...TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
}));
