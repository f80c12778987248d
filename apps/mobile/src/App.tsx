import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ColorSchemeContext, ToastProvider, useSystemColorScheme } from "@/design-system";
import { LaunchGate } from "@/features/launch/components/LaunchGate";
import { RootErrorBoundary } from "@/features/launch/components/RootErrorBoundary";
import { getSystemLanguage } from "@/i18n/createI18n";
import { LanguageProvider } from "@/i18n/LanguageProvider";
import { RootNavigator } from "@/navigation/RootNavigator";
import { ServicesContext, type DeviceServices } from "@/services/DeviceServices";
import { StoresContext, type AppStores } from "@/stores/AppStores";

interface AppProps {
  services: DeviceServices;
  /**
   * Created once per process. Android remounts App when it recreates the Activity, and a second
   * journal store would overwrite the manifest of one that a running review still saves through.
   */
  stores: AppStores;
}

export function App({ services, stores }: AppProps): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  );
  const colorScheme = useSystemColorScheme();
  const languagePreference = useStore(
    stores.preferencesStore,
    (state) => state.preferences.language
  );
  const language =
    languagePreference === "system"
      ? getSystemLanguage(services.systemSettings.getLocales())
      : languagePreference;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <LanguageProvider language={language}>
            <ColorSchemeContext value={colorScheme}>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <ToastProvider>
                      <StatusBar style="auto" />
                      <RootErrorBoundary>
                        <LaunchGate>
                          <RootNavigator />
                        </LaunchGate>
                      </RootErrorBoundary>
                    </ToastProvider>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </ColorSchemeContext>
          </LanguageProvider>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
