import { useEffect } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import type { IssueFormOutput, IssueFormValues } from "../issueForm";

/** Returns a fixed issue to confirmed when its last alteration is undone or deleted in the form. */
export function useStatusReset({
  control,
  getValues,
  setValue,
}: UseFormReturn<IssueFormValues, unknown, IssueFormOutput>): void {
  const hasUnrevertedBlock = useWatch({
    control,
    name: "alterations",
    compute: (alterations) => alterations.some((input) => input.revertedAtFittingId === null),
  });
  useEffect(() => {
    if (!hasUnrevertedBlock && getValues("status") === "fixed") {
      setValue("status", "confirmed", { shouldDirty: true });
    }
  }, [hasUnrevertedBlock, getValues, setValue]);
}
