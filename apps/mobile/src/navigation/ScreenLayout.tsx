import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";

import { ColorSchemeContext, ConfirmProvider, ToastViewport } from "@/design-system";

/** Gives each screen its own dialogs and toasts. On iOS a modal screen covers those of the root view. */
export function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ConfirmProvider>
      {children}
      {isFocused && <ToastViewport />}
    </ConfirmProvider>
  );
}

/** For screens that are dark in both schemes. */
export function DarkScreenLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <ScreenLayout>{children}</ScreenLayout>
    </ColorSchemeContext>
  );
}
