import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";

import { ConfirmProvider, ToastViewport } from "@/design-system";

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
