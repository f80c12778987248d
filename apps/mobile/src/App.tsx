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
import { createAppStores, StoresContext } from "@/stores/AppStores";

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [stores] = useState(() => createAppStores(services));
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
