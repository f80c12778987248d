import Ionicons from "@expo/vector-icons/Ionicons";
import { Gelasio_500Medium } from "@expo-google-fonts/gelasio/500Medium";
import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import type { TextStyle } from "react-native";

/** Android needs one family name per weight. */
export const fontFamilies = {
  serif: "Gelasio-Medium",
  regular: "PlusJakartaSans-Regular",
  medium: "PlusJakartaSans-Medium",
  semibold: "PlusJakartaSans-SemiBold",
  bold: "PlusJakartaSans-Bold",
};

export const fontAssets = {
  [fontFamilies.serif]: Gelasio_500Medium,
  [fontFamilies.regular]: PlusJakartaSans_400Regular,
  [fontFamilies.medium]: PlusJakartaSans_500Medium,
  [fontFamilies.semibold]: PlusJakartaSans_600SemiBold,
  [fontFamilies.bold]: PlusJakartaSans_700Bold,
  ...Ionicons.font,
};

const serif: TextStyle = { fontFamily: fontFamilies.serif, fontVariant: ["lining-nums"] };

export const textStyles = {
  display: { ...serif, fontSize: 30, lineHeight: 38 },
  title: { ...serif, fontSize: 24, lineHeight: 30 },
  heading: { ...serif, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
