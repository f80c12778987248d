import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, IconButton, Row, Select } from "@/design-system";
import { sortFittingsNewestFirst } from "@/domain/fittingChain";
import type { Fitting } from "@/domain/schemas/fitting";

import type { Side, Sides } from "./SideBySide";

interface RoundPickersProps {
  fittings: readonly Fitting[];
  sides: Sides;
  onChange: (sides: Sides) => void;
}

export function RoundPickers({ fittings, sides, onChange }: RoundPickersProps): ReactElement {
  const { t } = useTranslation();
  const swappedSides = { left: sides.right, right: sides.left };
  const options = sortFittingsNewestFirst(fittings).map((fitting) => ({
    value: fitting,
    label: t("vocabulary.round", { round: fitting.round }),
  }));

  function selectFitting(side: Side, fitting: Fitting): void {
    const nextSides = { ...sides, [side]: fitting };
    onChange(nextSides.left.id === nextSides.right.id ? swappedSides : nextSides);
  }
  function renderPicker(side: Side): ReactElement {
    return (
      <Column fill>
        <Select
          label={t(`compare.side.${side}`)}
          options={options}
          value={sides[side]}
          onChange={(fitting) => selectFitting(side, fitting)}
        />
      </Column>
    );
  }

  return (
    <Row>
      {renderPicker("left")}
      <IconButton
        icon="swap-horizontal"
        color="text"
        label={t("compare.swap")}
        onPress={() => onChange(swappedSides)}
      />
      {renderPicker("right")}
    </Row>
  );
}
