import DateTimePicker, { type AndroidNativeProps } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { Dialog, spacing, useTheme } from "@/design-system";

import type { DatePickerProps } from "../datePicker";

/** Android's picker is a dialog of its own; the iOS picker is a view that needs one. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === "android" ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  // The library resets the open dialog to `value` whenever a handler's identity changes.
  const [initialProps] = useState<AndroidNativeProps>({
    value,
    onValueChange: (_event, date) => onSelect(date),
    onDismiss,
    onError: onDismiss,
  });
  return <DateTimePicker {...initialProps} />;
}

function IosDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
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
        style={styles.calendar}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // On a small phone, seven columns need the dialog's padding as well.
  calendar: { marginHorizontal: -spacing.section },
});
