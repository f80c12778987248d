import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { Banner } from "@/design-system";
import { MAX_MEASUREMENT_COUNT, type Project } from "@/domain/schemas/project";
import { useFormatters } from "@/i18n/LanguageProvider";

import {
  createMeasurementInput,
  type MeasurementInput,
  type ProjectFormControl,
} from "../projectForm";

interface MeasurementsOfferProps {
  control: ProjectFormControl;
  project: Project;
  /** Receives the form's whole new list of measurements. */
  onAccept: (inputs: MeasurementInput[]) => void;
}

/** Offers the project's measurements that the form lacks. It never overwrites a typed value. */
export function MeasurementsOffer({
  control,
  project,
  onAccept,
}: MeasurementsOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const retainedInputs = useWatch({ control, name: "measurements" }).filter(
    ({ label, value }) => value.text.trim() !== "" || !includesLabel(project.measurements, label)
  );
  const offeredMeasurements = project.measurements
    .filter(({ label }) => !includesLabel(retainedInputs, label))
    .slice(0, MAX_MEASUREMENT_COUNT - retainedInputs.length);
  if (offeredMeasurements.length === 0) return null;

  function acceptOffer(): void {
    const addedInputs = offeredMeasurements.map((measurement) =>
      createMeasurementInput({ ...measurement, id: createUuid() })
    );
    onAccept([...retainedInputs, ...addedInputs]);
  }

  return (
    <Banner
      icon="body-outline"
      message={t("projects.wearer.measurementsOffer", {
        name: project.wearerName,
        project: project.name,
        date: formatTimestampDate(project.createdAt),
      })}
      action={{
        label: t("projects.wearer.useMeasurements", { count: offeredMeasurements.length }),
        onPress: acceptOffer,
      }}
    />
  );
}

function includesLabel(measurements: readonly { label: string }[], label: string): boolean {
  return measurements.some((measurement) => measurement.label === label);
}
