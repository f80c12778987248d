import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton, Row, sizes, spacing, Text, useHardwareBack } from "@/design-system";

interface RecoveryHeaderProps {
  title: string;
  isBackDisabled?: boolean;
  onBack: () => void;
}

/** Stands in for the navigator's header and its handling of Android's back button. */
export function RecoveryHeader({
  title,
  isBackDisabled = false,
  onBack,
}: RecoveryHeaderProps): ReactElement {
  const { t } = useTranslation();

  useHardwareBack(isBackDisabled ? null : onBack);

  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t("launch.recovery.back")}
        isDisabled={isBackDisabled}
        onPress={onBack}
      />
      <Text variant="header" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm },
  title: { flex: 1, marginRight: sizes.touchTarget },
});
