import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { FormTextField, type FormTextBinding } from "../forms/FormTextField";

interface FormDictationFieldProps<Values extends FieldValues, Output> extends FormTextBinding<
  Values,
  Output
> {
  label: string;
  placeholder?: string;
}

export function FormDictationField<Values extends FieldValues, Output>(
  props: FormDictationFieldProps<Values, Output>
): ReactElement {
  return <FormTextField multiline {...props} />;
}
