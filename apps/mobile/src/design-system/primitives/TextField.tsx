import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { Field, useFieldStyles, type FieldProps } from "./Field";
import { Row } from "./Stack";
import { spacing } from "../theme/tokens";
import { createStyles, useTheme } from "../theme/useTheme";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  /** Content inside the frame, after the text. */
  trailing?: ReactNode;
  /** Content inside the frame, below the text. */
  footer?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  footer,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}
      >
        <Row>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textTertiary}
            selectionColor={colors.accent}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[fieldStyles.input, styles.input, inputProps.multiline && styles.multilineInput]}
            {...inputProps}
          />
          {trailing}
        </Row>
        {footer}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  focusedFrame: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalidFrame: { borderColor: colors.error },
  input: { minHeight: 46, paddingHorizontal: 14, paddingVertical: spacing.md },
  // Long text scrolls inside the input, so the caret stays above the keyboard.
  multilineInput: { minHeight: 96, maxHeight: 240, textAlignVertical: "top" },
}));
