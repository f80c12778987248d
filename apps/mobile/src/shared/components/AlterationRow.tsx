import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListRow, Text } from "@/design-system";
import { findById } from "@/domain/recordList";
import type { Alteration } from "@/domain/schemas/alteration";
import type { Fitting } from "@/domain/schemas/fitting";
import { joinDetails } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/LanguageProvider";

interface AlterationRowProps {
  alteration: Alteration;
  /** The project's fittings, to name the round at which the alteration was undone. */
  fittings: readonly Fitting[];
  onPress?: () => void;
}

export function AlterationRow({ alteration, fittings, onPress }: AlterationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPlacement } = useFormatters();
  const revertedAt = findById(fittings, alteration.revertedAtFittingId);
  return (
    <ListRow
      title={alteration.description}
      titleColor={revertedAt ? "textTertiary" : "text"}
      subtitle={joinDetails([
        formatPlacement(alteration),
        revertedAt && t("vocabulary.undoneAtRound", { round: revertedAt.round }),
      ])}
      trailing={
        <Text
          variant="bodyStrong"
          color={revertedAt ? "textTertiary" : "primary"}
          style={revertedAt && styles.revertedAmount}
        >
          {formatAmount(alteration)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  revertedAmount: { textDecorationLine: "line-through" },
});
