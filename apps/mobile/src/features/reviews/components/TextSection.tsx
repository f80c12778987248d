import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard, NumberPin, Row, Section, spacing, Text } from "@/design-system";

interface TextSectionProps {
  title: string;
  paragraphs: readonly string[];
  isNumbered?: boolean;
}

export function TextSection({ title, paragraphs, isNumbered }: TextSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <ListCard>
        {paragraphs.map((paragraph, index) => (
          <Row key={index} gap="md" align="flex-start" style={styles.paragraph}>
            {isNumbered && <NumberPin number={index + 1} />}
            <Text variant="secondary" color="textSecondary" selectable style={styles.text}>
              {paragraph}
            </Text>
          </Row>
        ))}
        {paragraphs.length === 0 && (
          <Text variant="secondary" color="textTertiary" style={styles.paragraph}>
            {t("reviews.result.emptySection")}
          </Text>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: spacing.md },
  text: { alignSelf: "center" },
});
