import { TextInput } from "react-native";

import { parseCalendarDate } from "@/domain/calendarDate";
import type { DatePickerProps } from "@/services/datePicker";

/** Selects the YYYY-MM-DD date that a test enters in the field "Date picker". */
export function FakeDatePicker({ onSelect }: DatePickerProps) {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={(text) => onSelect(parseCalendarDate(text))}
    />
  );
}
