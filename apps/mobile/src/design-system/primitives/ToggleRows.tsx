import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { playHaptic } from "../haptics";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { overlayColors } from "../theme/colors";
import { motion, radii } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Omit<ListRowProps, "onPress"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

function ToggleRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  function toggleValue(): void {
    playHaptic();
    onChange(!value);
  }
  return <ListRow aria-checked={value} onPress={toggleValue} {...props} />;
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  const checkbox = props.value ? (
    <Icon name="checkbox" size={24} color="primary" />
  ) : (
    <Icon name="square-outline" size={24} color="controlBorder" />
  );
  return <ToggleRow role="checkbox" leading={checkbox} {...props} />;
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow(props: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const isOn = props.value;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.durationMs }) },
    ],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return <ToggleRow role="switch" trailing={track} {...props} />;
}

const useStyles = createStyles((colors) => ({
  track: { width: 48, padding: 2, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: overlayColors.foreground,
  },
}));
