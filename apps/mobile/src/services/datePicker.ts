import type { ComponentType } from "react";

export interface DatePickerProps {
  value: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** Shows the platform's date picker for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
