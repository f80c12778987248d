import type { ReactElement } from "react";

import type { LabeledAction } from "./Banner";
import { ListCard } from "./Card";
import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction extends LabeledAction {
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the action one choice of a group. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ label, icon, isDestructive, isSelected, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            titleColor={isDestructive ? "error" : "text"}
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            leading={
              icon && <Icon name={icon} size={22} color={isDestructive ? "error" : "primary"} />
            }
            trailing={isSelected && <Icon name="checkmark" color="primary" />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
