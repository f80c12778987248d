import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button, createStyles, EmptyState, Screen } from "@/design-system";

interface RecoveryScreenProps {
  reason: "unreadable" | "newerFormat";
  onRetry: () => void;
}

export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={["top"]} style={styles.screen}>
      <Screen actions={<Button grow label={t("common.retry")} onPress={onRetry} />}>
        <EmptyState
          icon="journal-outline"
          title={t(`launch.recovery.${reason}.title`)}
          message={t(`launch.recovery.${reason}.message`)}
        />
      </Screen>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
