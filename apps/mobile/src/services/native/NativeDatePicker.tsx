import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Dialog, useTheme } from "@/design-system";

import type { DatePickerProps } from "../datePicker";

export function NativeDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  // Android's picker is a dialog of its own; the iOS picker is a view that needs one.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        value={value}
        onValueChange={(_event, date) => onSelect(date)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title={t("common.chooseDate")}
      confirmLabel={t("common.done")}
      onConfirm={() => onSelect(selectedDate)}
      onCancel={onDismiss}
    >
      <DateTimePicker
        value={selectedDate}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Dialog>
  );
}
