import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/design-system";
import { findDefaultPair } from "@/domain/fittingComparison";
import type { ScreenProps } from "@/navigation/types";
import { ScreenHeader } from "@/shared/components/ScreenHeader";
import { useProjectRecords } from "@/stores/AppStores";

import { Comparison } from "../components/Comparison";

export function CompareScreen({ navigation, route }: ScreenProps<"Compare">): ReactElement | null {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const records = useProjectRecords(projectId);
  if (!records) return null;

  const defaultPair = findDefaultPair(records.fittings);
  return (
    <>
      <ScreenHeader title={t("compare.title")} />
      {defaultPair ? (
        <Comparison records={records} defaultPair={defaultPair} />
      ) : (
        <Screen>
          <EmptyState
            icon="git-compare-outline"
            title={t("compare.empty.title")}
            message={t("compare.empty.message")}
          >
            <Button
              icon="add"
              label={t("projects.detail.newFitting")}
              onPress={() => navigation.navigate("FittingEditor", { projectId })}
            />
          </EmptyState>
        </Screen>
      )}
    </>
  );
}
