import { createContext, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { darkColors, lightColors, type Colors } from "./colors";

export type ColorScheme = "light" | "dark";

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", colors: lightColors },
  dark: { scheme: "dark", colors: darkColors },
};

/** The app provides the system's scheme; a subtree that is always dark or light overrides it. */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** Builds a style sheet once per scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
