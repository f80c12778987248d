import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** Plays the light haptic that accompanies a selection or a save. */
export function playHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
