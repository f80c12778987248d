import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Icon, Row, Text } from "@/design-system";
import { listNextSteps } from "@/domain/fittings";
import type { ProjectRecords } from "@/domain/journal";
import type { Fitting } from "@/domain/schemas/fitting";

interface GuidanceCardProps {
  records: ProjectRecords;
  previousFitting: Fitting;
}

/** What the previous round's review said to check at the next fitting. */
export function GuidanceCard({ records, previousFitting }: GuidanceCardProps): ReactElement | null {
  const { t } = useTranslation();
  const steps = listNextSteps(records, previousFitting.id);
  if (steps.length === 0) return null;
  return (
    <Card>
      <Text variant="overline" color="textTertiary" role="heading">
        {t("fittings.guidance", { round: previousFitting.round })}
      </Text>
      {steps.map((step, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon name="eye-outline" color="primary" />
          <Text color="textSecondary">{step}</Text>
        </Row>
      ))}
    </Card>
  );
}
