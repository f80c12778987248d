import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { sizes, spacing } from "../theme/tokens";

interface DisclosureProps {
  label: string;
  isInitiallyOpen?: boolean;
  /** Keeps the content visible, for example while it holds a field with an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

/** Hides rarely used content behind a button such as "More details". */
export function Disclosure({
  label,
  isInitiallyOpen = false,
  isForcedOpen = false,
  children,
}: DisclosureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <Column gap="sm">
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="primary" />
        <Text variant="label" color="primary">
          {label}
        </Text>
      </Touchable>
      {isOpen && <Column gap="lg">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
