import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  Button,
  EmptyState,
  GarmentDrawing,
  Icon,
  Row,
  Screen,
  StitchedCircle,
  Text,
} from "@/design-system";

const MAX_CIRCLE_DIAMETER = 168;

interface ProjectsEmptyStateProps {
  onCreate: () => void;
  onRestore: () => void;
}

export function ProjectsEmptyState({ onCreate, onRestore }: ProjectsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const diameter = Math.min(MAX_CIRCLE_DIAMETER, useWindowDimensions().width * 0.43);
  const illustration = (
    <Row>
      <View style={styles.leftDrawing}>
        <GarmentDrawing shape="trousers" color="sage" width={diameter * 0.55} />
      </View>
      <StitchedCircle diameter={diameter}>
        <GarmentDrawing shape="dress" width={diameter * 0.65} />
      </StitchedCircle>
      <View style={styles.rightDrawing}>
        <GarmentDrawing shape="shirt" color="slate" width={diameter * 0.55} />
      </View>
    </Row>
  );
  return (
    <Screen>
      <EmptyState
        illustration={illustration}
        title={t("projects.empty.title")}
        message={t("projects.empty.message")}
      >
        <Button icon="add" label={t("projects.newProject")} onPress={onCreate} />
        <Button
          variant="text"
          size="small"
          label={t("projects.empty.restore")}
          onPress={onRestore}
        />
      </EmptyState>
      <Row gap="xs" justify="center">
        <Icon name="lock-closed-outline" size={14} color="textTertiary" />
        <Text variant="caption" color="textTertiary">
          {t("projects.empty.privacy")}
        </Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  leftDrawing: { transform: [{ rotate: "-8deg" }] },
  rightDrawing: { transform: [{ rotate: "8deg" }] },
});
