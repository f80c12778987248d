import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Banner,
  Chip,
  ChipGroup,
  Column,
  Screen,
  spacing,
  StitchLine,
  useAnnouncement,
} from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import type { Review } from "@/domain/schemas/review";

import { SentSummary } from "./SentSummary";
import { SuggestionsSection } from "./SuggestionsSection";
import { TextSection } from "./TextSection";
import { useSectionScroll } from "../hooks/useSectionScroll";

const REVIEW_SECTION_NAMES = ["evidence", "issues", "plans", "fabricNotes", "nextSteps"] as const;
const COMPARE_SECTION_NAMES = ["summary", ...REVIEW_SECTION_NAMES] as const;
type SectionName = (typeof COMPARE_SECTION_NAMES)[number];

interface ReviewSectionsProps {
  records: ProjectRecords;
  review: Review;
}

/** A finished review. The banner and the section chips stay above the scrolling sections. */
export function ReviewSections({ records, review }: ReviewSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { scrollRef, activeIndex, setSectionHeight, scrollToSection, handleScroll } =
    useSectionScroll();
  const sectionNames = review.kind === "compare" ? COMPARE_SECTION_NAMES : REVIEW_SECTION_NAMES;
  useAnnouncement(t(`reviews.ready.${review.kind}`));

  function renderSection(name: SectionName): ReactElement {
    if (name === "issues") {
      return <SuggestionsSection projectId={records.project.id} review={review} />;
    }
    const title = t(`reviews.section.${name}.title`);
    if (name === "summary") {
      return <TextSection title={title} paragraphs={review.summary ? [review.summary] : []} />;
    }
    return <TextSection title={title} paragraphs={review[name]} isNumbered={name === "plans"} />;
  }

  return (
    <Column fill>
      <Column gap="sm" style={styles.header}>
        <Banner tone="warning" icon="bulb-outline" message={t("vocabulary.cluesNotice")} />
        <ChipGroup layout="scroll">
          {sectionNames.map((name, index) => (
            <Chip
              key={name}
              label={t(`reviews.section.${name}.chip`)}
              isSelected={index === activeIndex}
              onPress={() => scrollToSection(index)}
            />
          ))}
        </ChipGroup>
      </Column>
      <Screen scrollRef={scrollRef} onScroll={handleScroll} scrollEventThrottle={16}>
        <View>
          {sectionNames.map((name, index) => (
            <View
              key={name}
              onLayout={({ nativeEvent }) => setSectionHeight(index, nativeEvent.layout.height)}
              style={styles.section}
            >
              {renderSection(name)}
            </View>
          ))}
        </View>
        <StitchLine />
        <SentSummary records={records} review={review} />
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  section: { paddingBottom: spacing.md },
});
