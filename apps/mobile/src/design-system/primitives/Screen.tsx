import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, Row } from "./Stack";
import { spacing } from "../theme/tokens";
import { createStyles } from "../theme/useTheme";

interface ScreenProps extends Pick<
  ScrollViewProps,
  "children" | "onScroll" | "scrollEventThrottle"
> {
  /** The buttons of the bottom bar. */
  actions?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Scrolling content with the screen padding, above an optional bottom bar. */
export function Screen({ actions, scrollRef, ...scrollProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const paddingBottom = spacing.section + (actions ? 0 : insets.bottom);
  return (
    <Column fill>
      <ScrollView
        ref={scrollRef}
        // A keyboard can scroll content that has no control only if the view itself takes focus.
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        {...scrollProps}
      />
      {actions && <BottomBar>{actions}</BottomBar>}
    </Column>
  );
}

/** Holds a screen's primary action inside the safe area. Buttons wrap when they do not fit. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Row
      wrap
      gap="sm"
      align="stretch"
      style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  bottomBar: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
