import type { PropsWithChildren, ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { createStyles, ToastViewport } from "@/design-system";

/** The background, safe area and toasts of a screen that renders outside the navigator. */
export function LaunchLayout({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={["top"]} style={styles.screen}>
      {children}
      <ToastViewport />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.background },
}));
