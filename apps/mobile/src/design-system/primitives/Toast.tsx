import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { motion, radii, spacing } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const BOTTOM_BAR_CLEARANCE = 92;

interface Toast {
  message: string;
  isError?: boolean;
}
type ShowToast = (toast: Toast) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider");
  return showToast;
}

/** Holds the current toast, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast. */
export function ToastViewport(): ReactElement | null {
  const toast = use(CurrentToastContext);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(motion.durationMs)}
      style={[
        styles.toast,
        toast.isError && styles.errorToast,
        { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE },
      ]}
    >
      <Icon name={toast.isError ? "alert-circle" : "checkmark-circle"} color="background" />
      <Text variant="label" color="background" role="alert">
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "90%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
  errorToast: { backgroundColor: colors.error },
}));
