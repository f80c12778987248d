import type { TFunction } from "i18next";
import type { Control } from "react-hook-form";
import { z } from "zod";

import { lineSchema } from "@/domain/fields";
import { convertLength } from "@/domain/length";
import {
  fabricSchema,
  measurementSchema,
  projectSchema,
  type Fabric,
  type Measurement,
  type Project,
} from "@/domain/schemas/project";
import { parseStretchPercent } from "@/domain/stretch";
import { isListKey, MEASUREMENT_LABELS } from "@/domain/vocabulary";
import {
  createLengthInput,
  createLengthInputSchema,
  type LengthInput,
} from "@/shared/forms/lengthInput";

const textFieldsSchema = projectSchema.pick({
  name: true,
  wearerName: true,
  garmentType: true,
  patternSource: true,
  sizeCut: true,
  notes: true,
  basePatternChanges: true,
});
type TextFields = z.infer<typeof textFieldsSchema>;

type FabricInput = Omit<Fabric, "stretchPct"> & { stretch: string };
export type MeasurementInput = Pick<Measurement, "id" | "label"> & { value: LengthInput };
export type MeasuredLength = Pick<Measurement, "value" | "unit">;

export type ProjectFormValues = TextFields & {
  fabrics: FabricInput[];
  measurements: MeasurementInput[];
};
export type ProjectDetails = TextFields & Pick<Project, "fabrics" | "measurements">;
export type ProjectFormControl = Control<ProjectFormValues, unknown, ProjectDetails>;

export function createFormValues(project: Project): ProjectFormValues {
  return {
    name: project.name,
    wearerName: project.wearerName,
    garmentType: project.garmentType,
    patternSource: project.patternSource,
    sizeCut: project.sizeCut,
    notes: project.notes,
    basePatternChanges: project.basePatternChanges,
    fabrics: project.fabrics.map(({ stretchPct, ...fabric }) => ({
      ...fabric,
      stretch: stretchPct === null ? "" : `${stretchPct}%`,
    })),
    measurements: project.measurements.map(createMeasurementInput),
  };
}

export function createMeasurementInput({ id, label, value, unit }: Measurement): MeasurementInput {
  return { id, label, value: createLengthInput(value, unit) };
}

/** A fabric or measurement row in which nothing was typed is left out of the result. */
export function createProjectFormSchema(
  t: TFunction
): z.ZodType<ProjectDetails, ProjectFormValues> {
  return textFieldsSchema.extend({
    fabrics: z.array(createFabricInputSchema(t)).transform(removeNulls),
    measurements: z.array(createMeasurementInputSchema(t)).transform(removeNulls),
  });
}

/** Parses a positive length, or null if it is blank. Measurements store millimetres as cm. */
function createMeasuredLengthSchema(t: TFunction): z.ZodType<MeasuredLength | null, LengthInput> {
  return createLengthInputSchema(t)
    .refine((length) => length === null || length.value > 0, t("validation.length.notPositive"))
    .transform((length) => {
      if (length === null) return null;
      const unit = length.unit === "mm" ? "cm" : length.unit;
      return { value: convertLength(length.value, length.unit, unit), unit };
    });
}

function createFabricInputSchema(t: TFunction): z.ZodType<Fabric | null, FabricInput> {
  const stretchSchema = lineSchema.refine(
    (text) => text === "" || parseStretchPercent(text) !== null,
    t("projects.fabrics.stretchInvalid")
  );
  return fabricSchema
    .omit({ stretchPct: true })
    .extend({ name: lineSchema, stretch: stretchSchema })
    .refine(({ name, fiber, weight, stretch }) => name !== "" || fiber + weight + stretch === "", {
      path: ["name"],
      error: t("projects.fabrics.nameRequired"),
    })
    .transform(({ stretch, ...fabric }) =>
      fabric.name === "" ? null : { ...fabric, stretchPct: parseStretchPercent(stretch) }
    );
}

export function createMeasurementInputSchema(
  t: TFunction
): z.ZodType<Measurement | null, MeasurementInput> {
  return measurementSchema
    .pick({ id: true })
    .extend({ label: lineSchema, value: createMeasuredLengthSchema(t) })
    .refine(({ label, value }) => label !== "" || value === null, {
      path: ["label"],
      error: t("projects.measurements.labelRequired"),
    })
    .refine(
      ({ label, value }) => value !== null || label === "" || isListKey(MEASUREMENT_LABELS, label),
      {
        path: ["value"],
        error: t("validation.required"),
      }
    )
    .transform(({ id, label, value }) => value && { id, label, ...value });
}

function removeNulls<Item>(items: (Item | null)[]): Item[] {
  return items.filter((item) => item !== null);
}
