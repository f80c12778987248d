import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

/**
 * Creates a form that a zod schema validates, with errors in the interface language. A custom issue
 * keeps its own message, so a schema that adds one is built from `t`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(schema, { error: (issue) => translateIssue(issue, t) }),
    mode: "onTouched",
    defaultValues,
  });
}

function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (typeof issue.input !== "string") return t("validation.invalid");
  if (issue.code === "too_big") {
    return t("validation.tooLong", { maximum: Number(issue.maximum), length: issue.input.length });
  }
  return t(issue.code === "too_small" ? "validation.required" : "validation.invalid");
}
