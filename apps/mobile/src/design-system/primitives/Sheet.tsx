import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { LabeledAction } from "./Banner";
import { Button } from "./Button";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { useSheetProps } from "./useSheetProps";
import { spacing } from "../theme/tokens";
import { useHardwareBack } from "../useHardwareBack";

interface SheetProps {
  title: string;
  action?: LabeledAction;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It holds no text input. It renders above the
 * navigator, so on iOS it cannot cover a screen with a native modal presentation.
 */
export function Sheet({ title, action, onClose, children }: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const sheetProps = useSheetProps();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useHardwareBack(onClose);

  return (
    <BottomSheetModal ref={sheetRef} {...sheetProps} onDismiss={onClose}>
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          gap="md"
          style={{
            paddingHorizontal: spacing.screen,
            paddingBottom: insets.bottom + spacing.screen,
          }}
        >
          <Row gap="sm" justify="space-between">
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {action && <Button {...action} variant="text" size="small" />}
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
