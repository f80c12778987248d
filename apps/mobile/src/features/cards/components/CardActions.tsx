import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomBar, Button, ProgressBar, spacing } from "@/design-system";
import type { CardSettings } from "@/domain/cardSettings";
import { PermissionBanner } from "@/shared/components/PermissionBanner";

import { CaptureTarget } from "./CaptureTarget";
import type { CardOutput } from "../cardOutput";
import { CARD_ACTIONS, useCardActions } from "../hooks/useCardActions";

interface CardActionsProps {
  projectId: string;
  settings: CardSettings;
  output: CardOutput;
}

export function CardActions({ projectId, settings, output }: CardActionsProps): ReactElement {
  const { t } = useTranslation();
  const { status, captureRequest, runAction } = useCardActions(projectId, settings, output);
  const page = captureRequest?.page;
  return (
    <>
      {captureRequest && <CaptureTarget key={captureRequest.page.number} {...captureRequest} />}
      <BottomBar>
        {status === "denied" && (
          <View style={styles.status}>
            <PermissionBanner message={t("cards.saveDenied")} />
          </View>
        )}
        {page && page.pageCount > 1 && (
          <View style={styles.status}>
            <ProgressBar
              label={t("cards.progress", { number: page.number, total: page.pageCount })}
              progress={page.number / page.pageCount}
            />
          </View>
        )}
        {CARD_ACTIONS.map((action) => (
          <Button
            key={action}
            grow
            variant={action === "share" ? "primary" : "secondary"}
            label={t(`cards.action.${action}`)}
            isDisabled={output.isEmpty || status === "running"}
            onPress={() => runAction(action)}
            style={styles.button}
          />
        ))}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  status: { width: "100%", marginBottom: spacing.xs },
  // The default padding would wrap the three buttons on a 320-point screen.
  button: { paddingHorizontal: spacing.sm },
});
