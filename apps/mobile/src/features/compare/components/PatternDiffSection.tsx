import { Fragment, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Card,
  Column,
  createStyles,
  fontFamilies,
  Section,
  StitchLine,
  Text,
} from "@/design-system";
import type { FittingPair } from "@/domain/fittingComparison";
import { diffText, type TextSegment } from "@/domain/textDiff";

/** The two rounds' patternChanges, with removed words struck through and added words underlined. */
export function PatternDiffSection({
  pair: { earlier, later },
}: {
  pair: FittingPair;
}): ReactElement | null {
  const { t } = useTranslation();
  const { before, after } = useMemo(
    () => diffText(earlier.patternChanges, later.patternChanges),
    [earlier.patternChanges, later.patternChanges]
  );
  const segments = [...before, ...after];
  if (segments.length === 0) return null;

  const isSame = segments.every((segment) => !segment.isChanged);
  return (
    <Section title={t("compare.diff.title")} detail={isSame ? t("compare.diff.same") : undefined}>
      <Card>
        <DiffSide round={earlier.round} segments={before} change="removed" />
        <StitchLine />
        <DiffSide round={later.round} segments={after} change="added" />
      </Card>
    </Section>
  );
}

interface DiffSideProps {
  round: number;
  segments: readonly TextSegment[];
  change: "removed" | "added";
}

function DiffSide({ round, segments, change }: DiffSideProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Screen readers do not speak text decoration.
  const spokenText = segments
    .map(({ text, isChanged }) =>
      isChanged ? t(`compare.diff.${change}`, { text: text.trim() }) : text
    )
    .join("");
  return (
    <Column gap="xs">
      <Text variant="overline" color="textTertiary">
        {t("compare.diff.beforeRound", { round })}
      </Text>
      {segments.length === 0 ? (
        <Text color="textTertiary">{t("compare.nothingWritten")}</Text>
      ) : (
        <Text color="textSecondary" aria-label={spokenText}>
          {segments.map(({ text, isChanged }, index) =>
            isChanged ? (
              <Fragment key={index}>
                {text.slice(0, text.search(/\S/))}
                <Text style={styles[change]}>{text.trimStart()}</Text>
              </Fragment>
            ) : (
              text
            )
          )}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  removed: {
    color: colors.error,
    backgroundColor: colors.errorTint,
    textDecorationLine: "line-through",
  },
  added: {
    color: colors.success,
    backgroundColor: colors.successTint,
    fontFamily: fontFamilies.semibold,
    textDecorationLine: "underline",
  },
}));
