import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "./Button";
import { Column } from "./Stack";
import { Text } from "./Text";
import { overlayColors } from "../theme/colors";
import { radii, spacing } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

export interface DialogContent {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Omits the cancel button, for a message that offers no choice. */
  isNotice?: boolean;
}

interface DialogProps extends DialogContent {
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A modal question that is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isNotice,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // No animation: iOS ignores a presentation or dismissal that starts while a Modal is animating.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <SafeAreaView style={styles.scrim}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
          {children}
          <Column gap="xs" style={[styles.actions, isNotice && styles.noticeActions]}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={onConfirm}
            />
            {!isNotice && (
              <Button
                label={cancelLabel ?? t("common.cancel")}
                variant="neutral"
                onPress={onCancel}
              />
            )}
          </Column>
        </ScrollView>
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.screen,
    backgroundColor: overlayColors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.section, paddingBottom: spacing.md },
  actions: { marginTop: spacing.md },
  noticeActions: { marginBottom: spacing.md },
}));
