import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog, radii, spacing, textStyles, useTheme } from "@/design-system";
import { parseCalendarDate, toCalendarDate } from "@/domain/calendarDate";
import type { DatePickerProps } from "@/services/datePicker";

export function BrowserDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [calendarDate, setCalendarDate] = useState(toCalendarDate(value));
  return (
    <Dialog
      title={t("common.chooseDate")}
      confirmLabel={t("common.done")}
      onConfirm={() => onSelect(calendarDate ? parseCalendarDate(calendarDate) : value)}
      onCancel={onDismiss}
    >
      <input
        type="date"
        aria-label={t("common.chooseDate")}
        max="9999-12-31"
        value={calendarDate}
        onChange={(event) => setCalendarDate(event.target.value)}
        style={{
          ...textStyles.input,
          colorScheme: scheme,
          padding: spacing.md,
          borderRadius: radii.input,
          border: `1px solid ${colors.controlBorder}`,
        }}
      />
    </Dialog>
  );
}
