import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row, SelectField } from "@/design-system";
import { sortFittingsNewestFirst } from "@/domain/fittingChain";
import type { Fitting, FittingDetails } from "@/domain/schemas/fitting";

import { DateField } from "./DateField";

interface RoundFieldsProps {
  control: Control<FittingDetails>;
  /** The rounds that this one can follow. */
  earlierFittings: readonly Fitting[];
}

/** The round's date and the round that it follows. */
export function RoundFields({ control, earlierFittings }: RoundFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: dateField } = useController({ control, name: "date" });
  const { field: previousField } = useController({ control, name: "previousFittingId" });
  const previousOptions = [
    ...sortFittingsNewestFirst(earlierFittings).map(({ id, round }) => ({
      value: id,
      label: t("vocabulary.round", { round }),
    })),
    { value: null, label: t("fittings.editor.noPreviousRound") },
  ];
  return (
    <Row wrap gap="md" align="flex-start">
      <View style={styles.field}>
        <DateField
          label={t("fittings.editor.date")}
          value={dateField.value}
          onChange={dateField.onChange}
        />
      </View>
      {earlierFittings.length > 0 && (
        <View style={styles.field}>
          <SelectField
            label={t("fittings.editor.follows")}
            options={previousOptions}
            value={previousField.value}
            onChange={previousField.onChange}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: "48%" },
});
