import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Column,
  createStyles,
  radii,
  Row,
  spacing,
  Text,
  useAnnouncement,
} from "@/design-system";
import { useServices } from "@/services/DeviceServices";

import { MicrophoneButton } from "./MicrophoneButton";
import type { Dictation } from "./useDictation";

interface DictationBarProps {
  fieldLabel: string;
  dictation: Dictation;
}

/**
 * The microphone button and its status. A denial is a caption here, not a PermissionBanner: it shows
 * under every notes field for as long as the user prefers to type.
 */
export function DictationBar({ fieldLabel, dictation }: DictationBarProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const styles = useStyles();
  const { status, failure, startListening, stopListening } = dictation;
  const isListening = status === "listening";
  const isBlocked = status === "denied" || status === "missing";
  const hint = isBlocked ? t(`dictation.hint.${status}`) : undefined;
  const failureMessage = failure ? t(`dictation.failure.${failure}`) : undefined;
  // "Listening" is not announced, because the recognizer would transcribe the screen reader.
  useAnnouncement(failureMessage ?? hint);

  return (
    <>
      {isListening && <View style={styles.listeningOutline} />}
      <Row gap="sm" style={styles.bar}>
        <Column fill align="flex-start">
          {isListening && (
            <Text variant="label" color="primary">
              {t("dictation.listening")}
            </Text>
          )}
          {failureMessage !== undefined && (
            <Text variant="note" color="error" role="alert">
              {failureMessage}
            </Text>
          )}
          {hint !== undefined && (
            <Text variant="caption" color="textTertiary">
              {hint}
            </Text>
          )}
          {status === "denied" && (
            <Button
              variant="text"
              size="small"
              label={t("common.openSettings")}
              onPress={systemSettings.openAppSettings}
              style={styles.settingsButton}
            />
          )}
        </Column>
        <MicrophoneButton
          label={isListening ? t("dictation.stop") : t("dictation.start", { fieldLabel })}
          isListening={isListening}
          isDisabled={isBlocked}
          onPress={isListening ? stopListening : startListening}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingLeft: 14, paddingRight: 10, paddingBottom: 10 },
  listeningOutline: {
    position: "absolute",
    inset: -1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.primary,
    pointerEvents: "none",
  },
  settingsButton: { marginLeft: -spacing.md, marginVertical: -spacing.sm },
}));
