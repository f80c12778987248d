import { useState, type ReactElement } from "react";

import { Column, Screen } from "@/design-system";
import { createFittingPair, type FittingPair } from "@/domain/fittingComparison";
import type { ProjectRecords } from "@/domain/journal";
import { findById } from "@/domain/recordList";

import { AiCompareButton } from "./AiCompareButton";
import { AiComparisonCard } from "./AiComparisonCard";
import { AlterationsSection } from "./AlterationsSection";
import { IssueOutcomesSection } from "./IssueOutcomesSection";
import { NotesSection } from "./NotesSection";
import { PatternDiffSection } from "./PatternDiffSection";
import { PhotoComparison } from "./PhotoComparison";
import { RoundCaptions } from "./RoundCaptions";
import { RoundPickers } from "./RoundPickers";
import type { Sides } from "./SideBySide";

interface ComparisonProps {
  records: ProjectRecords;
  defaultPair: FittingPair;
}

export function Comparison({ records, defaultPair }: ComparisonProps): ReactElement {
  const [selection, setSelection] = useState<Sides>();
  const left = findById(records.fittings, selection?.left.id);
  const right = findById(records.fittings, selection?.right.id);
  const sides =
    left && right ? { left, right } : { left: defaultPair.earlier, right: defaultPair.later };
  // Changes always read from the earlier round to the later, whichever is on the left.
  const pair = createFittingPair(sides.left, sides.right);

  return (
    <Screen actions={<AiCompareButton pair={pair} />}>
      <Column gap="md">
        <RoundPickers fittings={records.fittings} sides={sides} onChange={setSelection} />
        <PhotoComparison records={records} sides={sides} />
        <RoundCaptions records={records} sides={sides} />
      </Column>
      <AiComparisonCard records={records} pair={pair} />
      <AlterationsSection records={records} pair={pair} />
      <IssueOutcomesSection records={records} pair={pair} />
      <PatternDiffSection pair={pair} />
      <NotesSection sides={sides} />
    </Screen>
  );
}
