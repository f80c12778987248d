import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "@/design-system";

/** Identifies one text value of a form. */
export interface FormTextBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends
    FormTextBinding<Values, Output>,
    Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "error" | "ref"> {
  /** Replaces the general message for an empty required field. */
  requiredMessage?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  requiredMessage,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isMissing = error?.type === "too_small";
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={isMissing && requiredMessage ? requiredMessage : error?.message}
      {...props}
    />
  );
}
