import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { createStyles, Icon, playHaptic, radii, sizes, Touchable } from "@/design-system";

const PULSE = { minimumScale: 1.14, maximumScale: 1.32, durationMs: 900 };

interface MicrophoneButtonProps {
  label: string;
  isListening: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function MicrophoneButton({
  label,
  isListening,
  isDisabled,
  onPress,
}: MicrophoneButtonProps): ReactElement {
  const styles = useStyles();
  function handlePress(): void {
    playHaptic();
    onPress();
  }
  return (
    <View style={styles.container}>
      {isListening && <PulsingHalo />}
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={handlePress}
        style={[styles.button, isListening && styles.listeningButton]}
      >
        {isListening ? (
          <Icon name="stop" size={16} color="onPrimary" />
        ) : (
          <Icon name={isDisabled ? "mic-off-outline" : "mic-outline"} size={22} color="primary" />
        )}
      </Touchable>
    </View>
  );
}

/** Reanimated skips the animation when the system asks for reduced motion. */
function PulsingHalo(): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(PULSE.minimumScale);
  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE.maximumScale, { duration: PULSE.durationMs }), -1, true));
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[styles.halo, pulseStyle]} />;
}

const useStyles = createStyles((colors) => ({
  container: { alignSelf: "flex-end" },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  listeningButton: { backgroundColor: colors.primary },
  halo: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
}));
