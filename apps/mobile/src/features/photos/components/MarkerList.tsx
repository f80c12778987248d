import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";

import {
  Column,
  createStyles,
  Icon,
  NumberPin,
  radii,
  spacing,
  Text,
  Touchable,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import type { Photo } from "@/domain/schemas/photo";
import type { AppNavigation } from "@/navigation/types";

import { AddShapeRow } from "./AddShapeRow";

/** The same with and without markers, so that the photo does not move between pages. */
const MIN_ROW_HEIGHT = 56;
/** Leaves the start of the next card in view. */
const MAX_CARD_WIDTH_FRACTION = 0.75;

interface MarkerListProps {
  records: ProjectRecords;
  photo: Photo;
}

/** A photo's markers. Each opens the issue that links to it, or starts one. */
export function MarkerList({ records, photo }: MarkerListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const maxWidth =
    photo.markers.length > 1
      ? windowWidth * MAX_CARD_WIDTH_FRACTION
      : windowWidth - 2 * spacing.screen;
  const projectId = records.project.id;

  if (photo.markers.length === 0) {
    return (
      <Column justify="center" style={styles.emptyRow}>
        <AddShapeRow
          hint={t("photos.viewer.noMarkers")}
          label={t("photos.marker.add")}
          onPress={() =>
            navigation.navigate("PhotoEditor", { projectId, photoId: photo.id, tool: "marker" })
          }
        />
      </Column>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {photo.markers.map((marker) => {
        const issue = records.issues.find(({ markerId }) => markerId === marker.id);
        const issueParams = issue ? { issueId: issue.id } : { markerId: marker.id };
        const name = t("photos.marker.name", { number: marker.n });
        const action = issue
          ? t("photos.viewer.openIssue", { title: issue.title })
          : t("photos.viewer.addIssue");
        return (
          <Touchable
            key={marker.id}
            aria-label={[name, marker.label, action].filter(Boolean).join(", ")}
            onPress={() =>
              navigation.navigate("IssueEditor", {
                projectId,
                fittingId: photo.fittingId,
                ...issueParams,
              })
            }
            style={[styles.card, { maxWidth }]}
          >
            <NumberPin number={marker.n} />
            <Column style={styles.cardText}>
              <Text variant="label" numberOfLines={2}>
                {marker.label || name}
              </Text>
              <Text variant="caption" color={issue ? "textSecondary" : "primary"} numberOfLines={1}>
                {action}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={16} color="textTertiary" />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  emptyRow: { minHeight: MIN_ROW_HEIGHT, paddingHorizontal: spacing.screen },
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  cardText: { flexShrink: 1 },
}));
