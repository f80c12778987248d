import type { ReactElement } from "react";

import { Card, Column, Text } from "@/design-system";

/** Shows the user's free text under a label, or nothing if the text is blank. */
export function NoteCard({ label, text }: { label: string; text: string }): ReactElement | null {
  if (text.trim() === "") return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" color="textTertiary">
          {label}
        </Text>
        <Text color="textSecondary" selectable>
          {text}
        </Text>
      </Column>
    </Card>
  );
}
