import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Fragment, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Column, fontAssets, Text, useTheme } from "@/design-system";
import { useServices } from "@/services/DeviceServices";
import { useJournalStore, useStores } from "@/stores/AppStores";
import { loadStores } from "@/stores/loadStores";

import { LaunchLayout } from "./LaunchLayout";
import { RecoveryScreen } from "../screens/RecoveryScreen";

/** Keeps the splash screen up until the fonts and the stores have loaded. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const stores = useStores();
  const status = useJournalStore((state) => state.status);
  const deletionCount = useJournalStore((state) => state.deletionCount);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isLoaded = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!areStoresLoaded) void loadStores(stores, services).then(() => setAreStoresLoaded(true));
  }, [areStoresLoaded, stores, services]);

  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  // The splash screen covers this at launch, but not during a retry or Delete all.
  if (!isLoaded || status === "loading") {
    return (
      <LaunchLayout>
        <Column gap="lg">
          <ActivityIndicator size="large" color={colors.primary} aria-label={t("launch.loading")} />
          {areFontsLoaded && (
            <Text color="textSecondary" align="center" aria-hidden>
              {t("launch.loading")}
            </Text>
          )}
        </Column>
      </LaunchLayout>
    );
  }
  if (status !== "ready")
    return <RecoveryScreen status={status} onReload={() => setAreStoresLoaded(false)} />;
  // The key discards the navigation stack and all screen state after Delete all.
  return <Fragment key={deletionCount}>{children}</Fragment>;
}
