import type { EntityRow } from "@plumbmark/shared";
import type { LucideIcon } from "lucide-react-native";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/DeleteButton";
import { EmptyState } from "../../components/EmptyState";
import { RenameSheet } from "../../components/RenameSheet";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { useProject } from "../../providers/ProjectProvider";
import type { Editor } from "../../sync/editor";
import { AddLinesSheet } from "./AddLinesSheet";
import { SearchableList } from "./SearchableList";

interface NameListScreenProps<Item> {
  /** Which texts word the screen. */
  of: "companies" | "texts";
  icon: LucideIcon;
  items: Item[] | undefined;
  nameOf: (item: Item) => string;
  subjectOf: (item: Item) => EntityRow;
  rule: z.ZodString;
  add: (editor: Editor, name: string) => Promise<unknown>;
  rename: (editor: Editor, item: Item, name: string) => Promise<unknown>;
}

/** Rows that are one line of text each. An admin adds, rewords and deletes them. */
export function NameListScreen<Item extends { id: string }>({
  of,
  icon,
  items,
  nameOf,
  subjectOf,
  rule,
  add,
  rename,
}: NameListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { maySetUp } = useProject();
  const [isAdding, setAdding] = useState(false);
  const [renamed, setRenamed] = useState<Item | null>(null);

  function row(item: Item): ReactElement {
    if (!maySetUp) return <Row title={nameOf(item)} />;
    return (
      <Row
        title={nameOf(item)}
        onPress={() => setRenamed(item)}
        control={<DeleteButton subject={subjectOf(item)} place="row" />}
      />
    );
  }

  return (
    <Screen
      title={t(`admin.${of}.title`)}
      subtitle={items && t(`admin.${of}.count`, { count: items.length })}
      footer={
        maySetUp && (
          <Button label={t(`admin.${of}.add`)} icon={Plus} onPress={() => setAdding(true)} grows />
        )
      }
    >
      <SearchableList
        items={items}
        textOf={nameOf}
        row={row}
        empty={<EmptyState icon={icon} text={t(`admin.${of}.empty`)} />}
      />
      {isAdding && (
        <AddLinesSheet
          title={t(`admin.${of}.add`)}
          of={of}
          rule={rule}
          known={items?.map(nameOf) ?? []}
          add={add}
          onClose={() => setAdding(false)}
        />
      )}
      {renamed && (
        <RenameSheet
          title={t(`admin.${of}.edit`)}
          label={t(`admin.${of}.label`)}
          name={nameOf(renamed)}
          rule={rule}
          rename={(editor, name) => rename(editor, renamed, name)}
          onClose={() => setRenamed(null)}
        />
      )}
    </Screen>
  );
}
