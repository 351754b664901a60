import type { Area, AreaNode } from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ListTree from "lucide-react-native/icons/list-tree";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { PLAIN_LIST } from "../../../components/plainList";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useAction } from "../../../hooks/useAction";
import { useAreaFolds } from "../../../hooks/useAreaFolds";
import { useEdit } from "../../../hooks/useEdit";
import { useProject } from "../../../providers/ProjectProvider";
import { dotted } from "../../../services/wording";
import { AddAreasSheet } from "./AddAreasSheet";
import { shiftArea } from "./areaOrder";
import { AreaSheets, type OpenedArea } from "./AreaSheets";

export function AreasScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaTree, maySetUp } = useProject();
  const edit = useEdit();
  const folds = useAreaFolds();
  const [isOrdering, setOrdering] = useState(false);
  const [adding, setAdding] = useState<{ parent: Area | null } | null>(null);
  const [opened, setOpened] = useState<OpenedArea | null>(null);
  const shift = useAction((area: Area, step: -1 | 1) =>
    edit((editor) => shiftArea(editor, areaTree, area, step)),
  );

  function buttons(area: Area): ReactNode {
    const { name } = area;
    if (!isOrdering)
      return (
        <IconButton
          icon={Plus}
          label={t("admin.areas.addInside", { name })}
          onPress={() => setAdding({ parent: area })}
        />
      );
    return (
      <>
        <IconButton
          icon={ArrowUp}
          label={t("admin.areas.moveUp", { name })}
          onPress={() => shift.run(area, -1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t("admin.areas.moveDown", { name })}
          onPress={() => shift.run(area, 1)}
        />
      </>
    );
  }

  function row(node: AreaNode): ReactElement {
    const { area, path, children } = node;
    return (
      <Row
        title={area.name}
        subtitle={dotted(
          t(`words.areaKind.${area.kind}`),
          children.length > 0 && t("drawings.areaCount", { count: children.length }),
        )}
        depth={path.length - 1}
        onPress={maySetUp ? () => setOpened({ node, step: "menu" }) : undefined}
        control={
          <>
            {children.length > 0 && folds.toggle(node)}
            {maySetUp && buttons(area)}
          </>
        }
      />
    );
  }

  const order = (
    <IconButton
      icon={ArrowUpDown}
      label={t("admin.areas.order")}
      look="header"
      isActive={isOrdering}
      onPress={() => setOrdering(!isOrdering)}
    />
  );
  const nextStep = isOrdering ? (
    <Button label={t("general.done")} onPress={() => setOrdering(false)} grows />
  ) : (
    <Button
      label={t("admin.areas.add")}
      icon={Plus}
      onPress={() => setAdding({ parent: null })}
      grows
    />
  );
  return (
    <Screen
      title={t("admin.areas.title")}
      actions={maySetUp && areaTree.size > 1 && order}
      footer={maySetUp && nextStep}
    >
      {areaTree.size === 0 ? (
        <EmptyState icon={ListTree} text={t("admin.areas.empty")} />
      ) : (
        <FlashList
          data={folds.shown}
          keyExtractor={({ area }) => area.id}
          renderItem={({ item }) => row(item)}
          {...PLAIN_LIST}
        />
      )}
      {adding && <AddAreasSheet parent={adding.parent} onClose={() => setAdding(null)} />}
      {opened && <AreaSheets {...opened} onOpen={setOpened} />}
    </Screen>
  );
}
