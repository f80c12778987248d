import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard, Row, spacing, StarRatingInput, SwitchRow, Text } from "@/design-system";
import { rateFitting, setWearableFitting } from "@/domain/fittings";
import { findById } from "@/domain/recordList";
import { useIsNarrowWindow } from "@/shared/hooks/useIsNarrowWindow";
import { useProjectUpdate } from "@/shared/hooks/useProjectUpdate";

import type { FittingProps } from "./FittingProps";

/** The round's rating and whether it is the wearable version. */
export function RatingCard({ records, fitting }: FittingProps): ReactElement {
  const { t } = useTranslation();
  const updateProject = useProjectUpdate(records.project.id);
  // Five 44-point stars leave no room for the label in a narrow window.
  const hasLabel = !useIsNarrowWindow();
  const wearableFitting = findById(records.fittings, records.project.wearableFittingId);
  const isWearable = wearableFitting?.id === fitting.id;
  return (
    <ListCard>
      <Row wrap justify={hasLabel ? "space-between" : "center"} style={hasLabel && styles.rating}>
        <Text variant="bodyStrong" style={hasLabel ? styles.label : styles.hiddenLabel}>
          {t("common.rating")}
        </Text>
        <StarRatingInput
          rating={fitting.rating}
          onChange={(rating) =>
            updateProject((current) => rateFitting(current, fitting.id, rating))
          }
        />
      </Row>
      <SwitchRow
        title={t("vocabulary.wearable")}
        subtitle={
          wearableFitting && !isWearable
            ? t("fittings.detail.replacesWearable", { round: wearableFitting.round })
            : undefined
        }
        value={isWearable}
        onChange={(isOn) =>
          updateProject((current) => setWearableFitting(current, isOn ? fitting.id : null))
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Aligns the last star, not its touch target, with the switch.
  rating: { marginRight: -spacing.sm, paddingVertical: 2 },
  label: { paddingVertical: spacing.xs },
  hiddenLabel: { display: "none" },
});
