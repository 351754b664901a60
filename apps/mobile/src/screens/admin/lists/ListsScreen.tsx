import type { ListField } from "@plumbmark/shared";
import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { DeleteButton } from "../../../components/DeleteButton";
import { EmptyState } from "../../../components/EmptyState";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useRows } from "../../../hooks/useRows";
import { useProject } from "../../../providers/ProjectProvider";
import { SearchableList } from "../SearchableList";
import { ListSheet } from "./ListSheet";

export function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const { maySetUp } = useProject();
  const lists = useRows("listField");
  const [opened, setOpened] = useState<{ list?: ListField } | null>(null);

  function row(list: ListField): ReactElement {
    return (
      <Row
        title={list.name}
        onPress={maySetUp ? () => setOpened({ list }) : undefined}
        control={
          maySetUp && <DeleteButton subject={{ entity: "listField", row: list }} place="row" />
        }
      >
        <Text variant="meta" numberOfLines={maySetUp ? 2 : undefined}>
          {list.values.join(" · ")}
        </Text>
      </Row>
    );
  }

  return (
    <Screen
      title={t("admin.lists.title")}
      footer={
        maySetUp && (
          <Button label={t("admin.lists.add")} icon={Plus} onPress={() => setOpened({})} grows />
        )
      }
    >
      <SearchableList
        items={lists}
        textOf={({ name, values }) => [name, ...values].join(" ")}
        row={row}
        empty={<EmptyState icon={List} text={t("admin.lists.empty")} />}
      />
      {opened && (
        <ListSheet
          list={opened.list}
          others={lists?.filter(({ id }) => id !== opened.list?.id) ?? []}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
