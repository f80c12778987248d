import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Column } from "@/design-system";
import type { ProjectRecords } from "@/domain/journal";
import type { LengthUnit } from "@/domain/length";

import { createBlankAlterationInput, type AlterationFormValues } from "../alterationForm";
import { AlterationBlock } from "./AlterationBlock";

interface AlterationBlocksProps {
  records: ProjectRecords;
  /** The round that the user is looking at. New changes belong to it. */
  fittingId: string;
  unit: LengthUnit;
  autoFocus: boolean;
}

export function AlterationBlocks({
  records,
  fittingId,
  unit,
  autoFocus,
}: AlterationBlocksProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<AlterationFormValues>({ name: "alterations" });

  function addBlock(): void {
    append(createBlankAlterationInput(fittingId, unit), {
      focusName: `alterations.${fields.length}.description`,
    });
  }

  return (
    <Column gap="md">
      {fields.map((field, index) => (
        <AlterationBlock
          key={field.id}
          records={records}
          fittingId={fittingId}
          index={index}
          isOnlyBlock={fields.length === 1}
          autoFocus={autoFocus}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label={t(fields.length === 0 ? "issues.addFirstChange" : "issues.addChange")}
        onPress={addBlock}
      />
    </Column>
  );
}
