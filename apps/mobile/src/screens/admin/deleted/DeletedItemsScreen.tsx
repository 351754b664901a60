import { formatInstant, isAdmin } from "@plumbmark/shared";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useAction } from "../../../hooks/useAction";
import { useEdit } from "../../../hooks/useEdit";
import { useTaskQuery } from "../../../hooks/useTaskQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { SearchableList } from "../SearchableList";
import { listDeletedItems, type DeletedItem } from "./deletedItems";

export function DeletedItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const { access } = useProject();
  const items = useTaskQuery(["deletedItems"], listDeletedItems);
  const emptyText = t(isAdmin(access) ? "admin.deleted.empty" : "admin.deleted.emptyForAuthor");

  return (
    <Screen title={t("admin.deleted.title")}>
      <SearchableList
        items={items}
        textOf={({ label, kind, deletedBy }) => `${label} ${kind} ${deletedBy}`}
        empty={<EmptyState icon={Trash} text={emptyText} />}
        row={(item) => <DeletedItemRow item={item} />}
      />
    </Screen>
  );
}

function DeletedItemRow({ item }: { item: DeletedItem }): ReactNode {
  const { t } = useTranslation();
  const { project, today } = useProject();
  const edit = useEdit();
  const toast = useToast();
  const when = formatInstant(item.deletedAt, project.timeZone, today);
  const restore = useAction(async () => {
    await edit((editor) => editor.restore(item.entity, item.id));
    toast(t("admin.deleted.restored", { label: item.label }));
  });

  return (
    <Row
      title={item.label}
      subtitle={item.kind}
      trailing={
        !project.archived && (
          <Button label={t("admin.deleted.restore")} look="outline" onPress={restore.run} />
        )
      }
    >
      <Text variant="meta">{t("admin.deleted.by", { name: item.deletedBy, when })}</Text>
    </Row>
  );
}
