import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Column, NumberPin, Row, StitchLine, Text } from "@/design-system";
import type { GuideEntry } from "@/domain/fitGuide/GuideEntry";
import { formatLength } from "@/domain/length";
import { useFormatters } from "@/i18n/LanguageProvider";
import { usePreferencesStore } from "@/stores/AppStores";

/** The test on the muslin, the pattern change and its starting amount. */
export function GuideSteps({ entry }: { entry: GuideEntry }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const unit = usePreferencesStore((state) => state.preferences.preferredUnit);
  const text = entry.text[language];
  return (
    <Card>
      <Step number={1} title={t("fitGuide.entry.test")}>
        {text.test}
      </Step>
      <Step number={2} title={t("fitGuide.entry.change")}>
        {text.change}
      </Step>
      <StitchLine />
      <Column gap="xs">
        {entry.startingAmount && (
          <Row wrap gap="sm" justify="space-between">
            <Text variant="bodyStrong">{t("fitGuide.entry.startingAmount")}</Text>
            <Text variant="header" color="primary">
              {formatLength(entry.startingAmount[unit], unit, language)}
            </Text>
          </Row>
        )}
        <Text variant="secondary" color="textSecondary">
          {text.amountNote}
        </Text>
        {entry.startingAmount && (
          <Text variant="caption" color="textTertiary">
            {t("fitGuide.entry.amountCaveat")}
          </Text>
        )}
      </Column>
    </Card>
  );
}

interface StepProps {
  number: number;
  title: string;
  children: ReactNode;
}

function Step({ number, title, children }: StepProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <NumberPin number={number} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textSecondary">{children}</Text>
      </Column>
    </Row>
  );
}
