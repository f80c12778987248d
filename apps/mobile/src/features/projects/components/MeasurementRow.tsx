import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Text } from "@/design-system";
import { formatLength } from "@/domain/length";
import { useFormatters } from "@/i18n/LanguageProvider";

import type { MeasuredLength } from "../projectForm";

interface MeasurementRowProps {
  label: string;
  length: MeasuredLength | null;
  onPress?: () => void;
}

export function MeasurementRow({ label, length, onPress }: MeasurementRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurementLabel, language } = useFormatters();
  return (
    <ListRow
      title={formatMeasurementLabel(label)}
      trailing={
        <Text
          variant={onPress ? "bodyStrong" : "body"}
          color={onPress ? "primary" : "textSecondary"}
        >
          {length
            ? formatLength(length.value, length.unit, language)
            : t("projects.measurements.noValue")}
        </Text>
      }
      onPress={onPress}
    />
  );
}
