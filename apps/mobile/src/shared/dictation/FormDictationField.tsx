import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { TextField } from "@/design-system";

import { DictationBar } from "./DictationBar";
import { LiveTranscript } from "./LiveTranscript";
import { useDictation } from "./useDictation";
import type { FormTextBinding } from "../forms/FormTextField";

interface FormDictationFieldProps<Values extends FieldValues, Output> extends FormTextBinding<
  Values,
  Output
> {
  label: string;
  placeholder?: string;
}

/** A multiline field whose text can be typed or dictated. */
export function FormDictationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  placeholder,
}: FormDictationFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
    formState: { isSubmitting },
  } = useController({ control, name });
  const isScreenFocused = useIsFocused();
  const dictation = useDictation({
    text: value,
    onChangeText: onChange,
    isEnabled: isScreenFocused && !isSubmitting,
  });
  const isListening = dictation.status === "listening";
  return (
    <TextField
      multiline
      ref={ref}
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      readOnly={isListening}
      trailing={
        isListening && <LiveTranscript text={value} interimLength={dictation.interimLength} />
      }
      footer={<DictationBar fieldLabel={label} dictation={dictation} />}
    />
  );
}
