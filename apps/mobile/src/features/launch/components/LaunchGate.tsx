import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { fontAssets } from "@/design-system";
import { useServices } from "@/services/DeviceServices";
import { useJournalStore, useStores } from "@/stores/AppStores";
import { loadStores } from "@/stores/loadStores";

import { RecoveryScreen } from "../screens/RecoveryScreen";

/** Keeps the splash screen up until the fonts and the stores have loaded. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const stores = useStores();
  const status = useJournalStore((state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isLoaded = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!areStoresLoaded) void loadStores(stores, services).then(() => setAreStoresLoaded(true));
  }, [areStoresLoaded, stores, services]);

  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  if (!isLoaded || status === "loading") return null;
  if (status !== "ready")
    return <RecoveryScreen reason={status} onRetry={() => setAreStoresLoaded(false)} />;
  return children;
}
