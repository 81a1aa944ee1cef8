import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";

import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";
import { Sheet } from "./Sheet";

export interface MenuItem {
  label: string;
  icon: Icon;
  hint?: string;
  isDestructive?: boolean;
  /** Defined on every item of a single-choice menu. */
  isSelected?: boolean;
  /** Called after `onClose`. */
  onPress(): void;
}

export interface MenuSheetProps {
  isOpen: boolean;
  title?: string;
  items: readonly MenuItem[];
  onClose(): void;
}

export function MenuSheet({ isOpen, title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <MenuGroup items={items} onClose={onClose} />
    </Sheet>
  );
}

export function MenuGroup({ items, onClose }: Pick<MenuSheetProps, "items" | "onClose">): ReactNode {
  return (
    <SettingsGroup>
      {items.map((item) => (
        <SettingsRow
          key={item.label}
          {...item}
          hasCaret={false}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </SettingsGroup>
  );
}
