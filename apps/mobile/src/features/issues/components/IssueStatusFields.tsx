import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field, SegmentedControl } from "@/design-system";
import { issuePrioritySchema, issueStatusSchema } from "@/domain/schemas/issue";

import type { IssueFormValues } from "../issueForm";

/** The issue's priority and status. */
export function IssueStatusFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<IssueFormValues>();
  const { field: priority } = useController({ control, name: "priority" });
  const { field: status, fieldState } = useController({
    control,
    name: "status",
    rules: { deps: "alterations" },
  });
  return (
    <>
      <Field label={t("issues.priority")}>
        <SegmentedControl
          label={t("issues.priority")}
          options={issuePrioritySchema.options.map((value) => ({
            value,
            label: t(`vocabulary.priority.${value}`),
          }))}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <Field label={t("issues.status")} error={fieldState.error?.message}>
        <SegmentedControl
          label={t("issues.status")}
          options={issueStatusSchema.options.map((value) => ({
            value,
            label: t(`vocabulary.issueStatus.${value}`),
          }))}
          value={status.value}
          onChange={status.onChange}
        />
      </Field>
    </>
  );
}
