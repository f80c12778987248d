import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, Row, Text } from "@/design-system";

interface AddShapeRowProps {
  hint: string;
  label: string;
  onPress: () => void;
}

/** A hint beside a button that adds a mask or marker without a gesture. */
export function AddShapeRow({ hint, label, onPress }: AddShapeRowProps): ReactElement {
  return (
    <Row wrap gap="sm">
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {hint}
      </Text>
      <Button variant="secondary" size="small" icon="add" label={label} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { flexGrow: 1, flexBasis: "45%" } });
