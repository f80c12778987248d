import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/design-system";
import type { FittingPair } from "@/domain/fittingComparison";
import { joinDetails } from "@/i18n/formatters";
import type { AppNavigation } from "@/navigation/types";
import { getRemainingCount, useQuota } from "@/shared/hooks/useQuota";

/** Stays enabled when the quota is unknown or used up, because the request sheet explains both. */
export function AiCompareButton({ pair: { earlier, later } }: { pair: FittingPair }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { data: quota } = useQuota();
  return (
    <Button
      grow
      variant="secondary"
      icon="sparkles-outline"
      label={joinDetails([
        t("compare.ai.request"),
        quota && t("reviews.request.remainingCount", { count: getRemainingCount(quota) }),
      ])}
      onPress={() =>
        navigation.navigate("ReviewRequest", {
          projectId: later.projectId,
          fittingId: later.id,
          compareFittingId: earlier.id,
        })
      }
    />
  );
}
