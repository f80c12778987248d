/** Colours that become part of a photo's pixels. */
export const photoColors = {
  solidMask: "#3B3B38",
  /** Replaces transparency, so that the dark lines of a pattern drawing stay visible. */
  background: "#FFFFFF",
};
