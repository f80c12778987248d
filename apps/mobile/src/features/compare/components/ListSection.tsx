import type { ReactElement } from "react";

import { Card, ListCard, Section, Text } from "@/design-system";

interface ListSectionProps {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

export function ListSection({ title, emptyMessage, children }: ListSectionProps): ReactElement {
  return (
    <Section title={title}>
      {children.length > 0 ? (
        <ListCard>{children}</ListCard>
      ) : (
        <Card>
          <Text variant="secondary" color="textSecondary">
            {emptyMessage}
          </Text>
        </Card>
      )}
    </Section>
  );
}
