import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

/** Returns the props that give a BottomSheet or BottomSheetModal the app's look and behaviour. */
export function useSheetProps(): Omit<BottomSheetProps, "children"> {
  const insets = useSafeAreaInsets();
  return {
    // An accessible container would hide the sheet's controls from VoiceOver.
    accessible: false,
    accessibilityRole: "none",
    accessibilityLabel: "",
    enablePanDownToClose: true,
    topInset: insets.top + spacing.section,
    backdropComponent: SheetBackdrop,
    backgroundComponent: SheetBackground,
    handleComponent: SheetHandle,
  };
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.closeSheet")}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
}));
