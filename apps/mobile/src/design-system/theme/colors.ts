export const lightColors = {
  background: "#FAFAF8",
  surface: "#FFFFFF",
  fill: "#F5F5F3",
  /** The groove of a search field, a segmented control or a progress bar. */
  track: "#EEEEEB",
  /** The selected segment on a track. */
  thumb: "#FFFFFF",
  text: "#1A1A18",
  textSecondary: "#52524D",
  textTertiary: "#6B6B65",
  border: "rgba(0, 0, 0, 0.1)",
  /** The outline of an input or a checkbox, at 3:1 against the surface. */
  controlBorder: "#91918B",
  primary: "#9A5B3E",
  onPrimary: "#FFFFFF",
  primaryTint: "#F8EEE9",
  /** Decoration only: white on it is 3.3:1. */
  accent: "#C67B5C",
  success: "#3F6B55",
  successTint: "#E8F3EE",
  warning: "#7D5A12",
  warningTint: "#FDF5E6",
  error: "#B03A2C",
  errorTint: "#FDECEA",
  info: "#52626F",
  infoTint: "#EEF1F4",
  star: "#D9A441",
  sage: "#8B9A7D",
  sageTint: "#E9EDE4",
  camel: "#B5A08C",
  camelTint: "#F2ECE4",
  slate: "#7B8FA2",
  slateTint: "#E8EDF2",
  /** The cloth of a garment drawing. */
  muslin: "#FFFDFA",
  shadow: "rgba(58, 40, 24, 0.08)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** Colours that have a matching `${tone}Tint` background. */
export type Tone = "primary" | "success" | "warning" | "error" | "info";

export const darkColors: Colors = {
  background: "#161412",
  surface: "#1F1B18",
  fill: "#2A2521",
  track: "#2A2521",
  thumb: "#463E37",
  text: "#F5F2ED",
  textSecondary: "#B8B0A8",
  textTertiary: "#9B958E",
  border: "rgba(255, 255, 255, 0.12)",
  controlBorder: "#706962",
  primary: "#D68B6C",
  onPrimary: "#191613",
  primaryTint: "#33241D",
  accent: "#D68B6C",
  success: "#8FBBA3",
  successTint: "#1A2D22",
  warning: "#E8B451",
  warningTint: "#2D2418",
  error: "#EB8A7E",
  errorTint: "#2D1818",
  info: "#ABB9C6",
  infoTint: "#232931",
  star: "#D9A441",
  sage: "#8B9A7D",
  sageTint: "#242920",
  camel: "#B5A08C",
  camelTint: "#2E2720",
  slate: "#7B8FA2",
  slateTint: "#20262C",
  muslin: "#3A332C",
  shadow: "rgba(0, 0, 0, 0.3)",
};

/** Colours drawn over photos or the whole screen, the same in both schemes. */
export const overlayColors = {
  scrim: "rgba(0, 0, 0, 0.45)",
  label: "rgba(26, 26, 24, 0.78)",
  foreground: "#FFFFFF",
  pin: lightColors.primary,
};
