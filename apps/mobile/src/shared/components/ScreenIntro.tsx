import type { ReactElement } from "react";

import { Column, Text } from "@/design-system";

/** The headline and the explanation at the top of a screen. */
export function ScreenIntro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
