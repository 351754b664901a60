import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionHeading } from "../../components/SectionHeading";
import { Text } from "../../components/Text";
import { layout } from "../../theme";

const MOST_SHOWN = 30;

interface SectionProps<Item> {
  title: string;
  items: Item[];
  action?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** The oldest of some items under a heading. With no items it is left out. */
export function Section<Item>({ title, items, action, children }: SectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} note={action ? undefined : String(items.length)}>
        {action}
      </SectionHeading>
      {items.slice(0, MOST_SHOWN).map(children)}
      {items.length > MOST_SHOWN && (
        <Text variant="meta" style={layout.padded}>
          {t("sync.andMore", { count: items.length - MOST_SHOWN })}
        </Text>
      )}
    </>
  );
}
