import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { textStyles, type Colors } from "@/design-system";

export function createHeaderOptions(colors: Colors): NativeStackNavigationOptions {
  const { fontFamily, fontSize } = textStyles.header;
  return {
    title: "",
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal",
    headerTitleAlign: "center",
    headerTintColor: colors.primary,
    headerStyle: { backgroundColor: colors.background },
    headerTitleStyle: { fontFamily, fontSize, color: colors.text },
    contentStyle: { backgroundColor: colors.background },
  };
}

/** Editors slide up like modals but stay stack screens, so that sheets and pushed screens can cover them. */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};

/** For a route that draws its own bottom sheet over the previous screen. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "none",
  headerShown: false,
  contentStyle: {},
};

/** A back swipe from anywhere on the screen would compete with the swipe between photos. */
export const PHOTO_VIEWER_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade",
  fullScreenGestureEnabled: false,
};

/** A native modal, because it must also open over the review request sheet. */
export const PHOTO_EDITOR_OPTIONS: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
};

/** A back swipe from anywhere on the screen would compete with the photo slider. */
export const COMPARE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
