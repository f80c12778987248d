import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { Column } from "./Stack";
import { spacing } from "../theme/tokens";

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
      <Button
        label={label}
        variant="text"
        size="small"
        icon={isOpen ? "chevron-up" : "chevron-down"}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      />
      {isOpen && <Column gap="lg">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: "flex-start", marginLeft: -spacing.md },
});
