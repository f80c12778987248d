import type { ReactElement } from "react";

import { Column, Text } from "@/design-system";

interface ScreenIntroProps {
  title: string;
  message: string;
  align?: "center";
}

/** The headline and the explanation at the top of a screen. */
export function ScreenIntro({ title, message, align }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading" align={align}>
        {title}
      </Text>
      <Text color="textSecondary" align={align}>
        {message}
      </Text>
    </Column>
  );
}
