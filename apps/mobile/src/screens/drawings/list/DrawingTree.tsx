import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { PLAIN_LIST } from "../../../components/plainList";
import { SectionHeading } from "../../../components/SectionHeading";
import { useAreaFolds } from "../../../hooks/useAreaFolds";
import { useChecklistTicks } from "../../../hooks/useChecklistTicks";
import { useTaskCounts } from "../../../hooks/useTaskQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { isModel } from "../../../services/sheets";
import { layout } from "../../../theme";
import { AreaRow } from "./AreaRow";
import { DrawingRow } from "./DrawingRow";
import type { DrawingOnPhone } from "./drawingStatus";
import { ModelRows } from "./ModelRows";
import { NoDrawings } from "./NoDrawings";
import { SetupSteps } from "./SetupSteps";
import { foundEntries, treeEntries, type TreeEntry } from "./treeEntries";
import { useDrawingLinks } from "./useDrawings";

interface DrawingTreeProps {
  drawings: DrawingOnPhone[];
  search: string;
  onAdd: (areaId?: string) => void;
}

export function DrawingTree({ drawings, search, onAdd }: DrawingTreeProps): ReactNode {
  const { t } = useTranslation();
  const { areaTree, home, maySetUp } = useProject();
  const counts = useTaskCounts();
  const folds = useAreaFolds();
  const { open, manage } = useDrawingLinks();
  const tickOf = useChecklistTicks();
  const sheets = drawings.filter((drawing) => !isModel(drawing));
  const isSearching = search.trim() !== "";
  const entries = isSearching
    ? foundEntries(areaTree, drawings, search)
    : treeEntries(folds, sheets);

  function row(entry: TreeEntry): ReactElement {
    if (entry.kind === "drawing") {
      const { drawing, depth } = entry;
      return (
        <DrawingRow
          drawing={drawing}
          depth={depth}
          showsArea={isSearching}
          onPress={() => open(drawing)}
          onLongPress={manage && (() => manage(drawing))}
        />
      );
    }
    const { id, name } = entry.node.area;
    const tally = counts?.within[id];
    if (entry.kind === "heading") {
      return (
        <SectionHeading title={name} note={tally && t("tasks.openCount", { count: tally.open })}>
          {tickOf(id)}
        </SectionHeading>
      );
    }
    return (
      <AreaRow
        node={entry.node}
        sheets={sheets}
        tally={tally}
        checklistTick={tickOf(id)}
        folds={isSearching ? undefined : folds}
        onAddDrawing={() => onAdd(id)}
      />
    );
  }

  if (isSearching && entries.length === 0)
    return <EmptyState icon={SearchX} text={t("general.nothingFound")} />;

  const header = (
    <>
      {maySetUp && <SetupSteps hasDrawings={drawings.length > 0} onAddDrawings={onAdd} />}
      <ModelRows models={drawings.filter(isModel)} />
    </>
  );
  const footer = (
    <View style={[layout.padded, layout.centred]}>
      <Button
        label={t("drawings.manage")}
        look="plain"
        icon={Pencil}
        onPress={() => router.push(`${home}/drawings`)}
      />
    </View>
  );
  return (
    <FlashList
      key={search}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={isSearching ? null : header}
      ListEmptyComponent={<NoDrawings />}
      ListFooterComponent={maySetUp && drawings.length > 0 ? footer : null}
      {...PLAIN_LIST}
    />
  );
}
