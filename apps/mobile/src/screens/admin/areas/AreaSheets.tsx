import { areaFields, areaIdsWithin, type AreaNode, type AreaTree } from "@plumbmark/shared";
import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Shapes from "lucide-react-native/icons/shapes";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceSheet, type Choice } from "../../../components/ChoiceSheet";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { areaChoices } from "../../../components/fields/ProjectFields";
import { MenuSheet } from "../../../components/MenuSheet";
import { RenameSheet } from "../../../components/RenameSheet";
import { useAction } from "../../../hooks/useAction";
import { useEdit } from "../../../hooks/useEdit";
import { useProject } from "../../../providers/ProjectProvider";
import type { Editor } from "../../../sync/editor";
import { moveArea, sortByName } from "./areaOrder";
import { kindChoices } from "./kindChoices";

type Step = "menu" | "rename" | "kind" | "move" | "delete";

export interface OpenedArea {
  node: AreaNode;
  step: Step;
}

interface AreaSheetsProps extends OpenedArea {
  /** Null closes the sheet. */
  onOpen: (opened: OpenedArea | null) => void;
}

/** An area's menu, and then the sheet that was chosen from it. */
export function AreaSheets({ node, step, onOpen }: AreaSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { areaTree } = useProject();
  const edit = useEdit();
  const change = useAction((work: (editor: Editor) => Promise<unknown>) => edit(work));
  const goTo = (next: Step): void => onOpen({ node, step: next });
  const onClose = (): void => onOpen(null);
  const { area } = node;

  switch (step) {
    case "menu":
      return (
        <MenuSheet
          title={area.name}
          onClose={onClose}
          items={[
            { icon: Pencil, label: t("admin.areas.rename"), onPress: () => goTo("rename") },
            { icon: Shapes, label: t("admin.areas.changeKind"), onPress: () => goTo("kind") },
            { icon: FolderInput, label: t("admin.areas.move"), onPress: () => goTo("move") },
            node.children.length > 1 && {
              icon: ArrowDownAZ,
              label: t("admin.areas.sortInside"),
              onPress: () => change.run((editor) => sortByName(editor, node)),
            },
            {
              icon: Trash,
              label: t("general.delete"),
              onPress: () => goTo("delete"),
              isDestructive: true,
            },
          ]}
        />
      );
    case "rename":
      return (
        <RenameSheet
          title={t("admin.areas.rename")}
          label={t("words.field.name")}
          name={area.name}
          rule={areaFields.shape.name}
          rename={(editor, name) => editor.update("area", area, { name })}
          onClose={onClose}
        />
      );
    case "kind":
      return (
        <ChoiceSheet
          title={t("admin.areas.changeKind")}
          choices={kindChoices()}
          chosen={area.kind}
          onChoose={(kind) => change.run((editor) => editor.update("area", area, { kind }))}
          onClose={onClose}
        />
      );
    case "move":
      return (
        <ChoiceSheet
          title={t("admin.areas.move")}
          choices={[
            { value: null, label: t("admin.areas.topLevel") },
            ...placesOutside(node, areaTree),
          ]}
          chosen={area.parentId}
          onChoose={(parentId) =>
            change.run((editor) => moveArea(editor, areaTree, area, parentId))
          }
          onClose={onClose}
        />
      );
    case "delete":
      return (
        <ConfirmSheet
          title={t("admin.areas.deleteTitle", { name: area.name })}
          text={t("general.deleteText")}
          confirmLabel={t("general.delete")}
          onConfirm={() => edit((editor) => editor.remove("area", area.id))}
          onClose={onClose}
        />
      );
  }
}

function placesOutside(node: AreaNode, areaTree: AreaTree): Choice<string>[] {
  const inside = new Set(areaIdsWithin(node));
  return areaChoices(areaTree).filter(({ value }) => !inside.has(value));
}
