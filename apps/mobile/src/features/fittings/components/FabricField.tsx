import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup, Field } from "@/design-system";
import { findById } from "@/domain/recordList";
import type { FittingDetails } from "@/domain/schemas/fitting";
import type { Project } from "@/domain/schemas/project";
import type { AppNavigation } from "@/navigation/types";

interface FabricFieldProps {
  control: Control<FittingDetails>;
  project: Project;
}

/** Chooses which of the project's fabrics the round was sewn in. */
export function FabricField({ control, project }: FabricFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { field } = useController({ control, name: "fabricId" });
  const { onChange } = field;
  const knownFabricsRef = useRef(project.fabrics);

  // While the editor is open, a fabric can be added only through this field.
  useEffect(() => {
    const addedFabric = project.fabrics.find(({ id }) => !findById(knownFabricsRef.current, id));
    knownFabricsRef.current = project.fabrics;
    if (addedFabric) onChange(addedFabric.id);
  }, [project.fabrics, onChange]);

  return (
    <Field label={t("fittings.editor.fabric")}>
      <ChipGroup>
        {project.fabrics.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id === field.value ? null : id)}
          />
        ))}
        <Chip
          label={t("fittings.editor.addFabric")}
          onPress={() => navigation.navigate("ProjectEditor", { projectId: project.id })}
        />
      </ChipGroup>
    </Field>
  );
}
