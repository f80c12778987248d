import { useState, type ReactElement } from "react";

import { Field, PickerButton } from "@/design-system";
import { parseCalendarDate, toCalendarDate } from "@/domain/calendarDate";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useServices } from "@/services/DeviceServices";

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string;
  onChange: (calendarDate: string) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: Date): void {
    setIsOpen(false);
    onChange(toCalendarDate(date));
  }

  return (
    <Field label={label}>
      <PickerButton
        label={label}
        icon="calendar-outline"
        valueText={formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={parseCalendarDate(value)}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
