import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionSheet,
  Button,
  Card,
  Column,
  createStyles,
  Icon,
  radii,
  sizes,
  spacing,
  StarRating,
  Text,
} from "@/design-system";
import { sortFittingsNewestFirst } from "@/domain/fittingChain";
import type { ProjectRecords } from "@/domain/journal";
import { findFittingCover } from "@/domain/photos";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";
import { PhotoImage } from "@/shared/photos/PhotoImage";

interface WearableCardProps {
  records: ProjectRecords;
  fitting: Fitting | undefined;
  onChange: (fittingId: string | null) => void;
}

/** Shows the wearable round and lets the user choose another, or none. */
export function WearableCard({ records, fitting, onChange }: WearableCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cover = fitting && findFittingCover(records, fitting.id);
  const actions = [
    ...sortFittingsNewestFirst(records.fittings).map(({ id, round, date }) => ({
      label: joinDetails([t("vocabulary.round", { round }), formatDate(date)]),
      isSelected: id === fitting?.id,
      onPress: () => onChange(id),
    })),
    { label: t("finalNotes.wearable.none"), isSelected: !fitting, onPress: () => onChange(null) },
  ];
  const hasFittings = records.fittings.length > 0;

  return (
    <>
      <Card style={styles.card}>
        {cover ? (
          <PhotoImage isCompact fileName={cover.thumbnailUri} style={styles.cover} />
        ) : (
          <Column align="center" justify="center" style={[styles.cover, styles.emptyCover]}>
            <Icon name="shirt-outline" size={26} color="primary" />
          </Column>
        )}
        <Column align="flex-start" style={styles.text}>
          <Text variant="overline" color="textTertiary">
            {t("finalNotes.wearable.label")}
          </Text>
          <Text variant="heading">
            {fitting
              ? t("vocabulary.round", { round: fitting.round })
              : t("finalNotes.wearable.none")}
          </Text>
          {fitting ? (
            <StarRating rating={fitting.rating} />
          ) : (
            <Text variant="caption" color="textTertiary">
              {t(hasFittings ? "finalNotes.wearable.hint" : "finalNotes.wearable.noFittings")}
            </Text>
          )}
        </Column>
        {hasFittings && (
          <Button
            variant="text"
            size="small"
            label={t(fitting ? "finalNotes.wearable.change" : "finalNotes.wearable.choose")}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
        )}
      </Card>
      {isSheetOpen && (
        <ActionSheet
          title={t("finalNotes.wearable.label")}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 0,
    padding: 10,
    paddingRight: spacing.xs,
  },
  cover: { width: 56, height: 72 },
  emptyCover: { borderRadius: radii.image, backgroundColor: colors.primaryTint },
  // With large text the button wraps to its own line instead of squeezing the round.
  text: { flex: 1, minWidth: "48%", gap: 2, marginLeft: spacing.md },
  // Without left padding the label beside it fits one line on a 320-point screen.
  button: { minWidth: sizes.touchTarget, marginLeft: "auto", paddingLeft: 0 },
}));
