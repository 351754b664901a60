import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { tones } from "../theme";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

export interface MenuItem {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  /** False leaves an item out. */
  items: (MenuItem | false)[];
  /** Also called just before the chosen item's onPress. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function choose(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose} holdsRows>
      {items
        .filter((item) => item !== false)
        .map((item) => (
          <Row
            key={item.label}
            title={item.label}
            icon={item.icon}
            iconTone={item.isDestructive ? tones.danger : tones.info}
            hasChevron={false}
            onPress={() => choose(item)}
          />
        ))}
    </Sheet>
  );
}
