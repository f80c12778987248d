import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useConfirmation } from "@/design-system";
import { useFormatters } from "@/i18n/LanguageProvider";
import { useServices } from "@/services/DeviceServices";
import type { RecognitionLocale, RecognizerStatus } from "@/services/speechRecognizer";
import { useStores } from "@/stores/AppStores";

interface RecognizerAccess {
  status: RecognizerStatus;
  /** Obtains any missing consent and permission. Resolves to null if the user refuses either. */
  requestAccess: () => Promise<RecognitionLocale | null>;
}

export function useRecognizerAccess(): RecognizerAccess {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { speechRecognizer } = useServices();
  const { preferencesStore } = useStores();
  const requestConfirmation = useConfirmation();
  const [status, setStatus] = useState<RecognizerStatus>("undetermined");
  const [isRequestRefused, setIsRequestRefused] = useState(false);

  useEffect(() => {
    function refreshStatus(): void {
      void speechRecognizer.getStatus().then((currentStatus) => {
        setStatus(currentStatus);
        if (currentStatus === "ready") setIsRequestRefused(false);
      });
    }
    refreshStatus();
    // The user may be returning from the system settings.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshStatus();
    });
    return () => subscription.remove();
  }, [speechRecognizer]);

  async function requestOnlineConsent(): Promise<boolean> {
    const { preferences, updatePreferences } = preferencesStore.getState();
    if (preferences.allowsOnlineDictation) return true;
    const isAllowed = await requestConfirmation({
      title: t("dictation.online.title"),
      message: t("dictation.online.message"),
      confirmLabel: t("dictation.online.confirm"),
      cancelLabel: t("dictation.online.cancel"),
    });
    if (isAllowed) await updatePreferences({ allowsOnlineDictation: true });
    return isAllowed;
  }

  async function requestAccess(): Promise<RecognitionLocale | null> {
    const locale = await speechRecognizer.resolveLocale(language);
    if (!locale.isOnDevice && !(await requestOnlineConsent())) return null;
    const isGranted = await speechRecognizer.requestPermission();
    setIsRequestRefused(!isGranted);
    return isGranted ? locale : null;
  }

  return { status: isRequestRefused ? "denied" : status, requestAccess };
}
