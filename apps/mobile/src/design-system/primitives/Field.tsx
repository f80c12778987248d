import type { ReactElement, ReactNode } from "react";

import { radii, sizes } from "../theme/tokens";
import { textStyles } from "../theme/typography";
import { createStyles } from "../theme/useTheme";
import { useAnnouncement } from "../useAnnouncement";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** Puts a label above a control and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size={17} color="error" />
          <Text variant="note" color="error" role="alert">
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  frame: {
    minHeight: sizes.input,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
