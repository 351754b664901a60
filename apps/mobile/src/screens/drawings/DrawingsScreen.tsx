import type { AreaNode, Drawing } from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState, Loading } from "../../components/EmptyState";
import { OpenCountPill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { SectionHeading } from "../../components/SectionHeading";
import { TabScreen } from "../../components/TabScreen";
import { Text } from "../../components/Text";
import { listDownloaded } from "../../db/downloads";
import { useAreaFolds } from "../../hooks/useAreaFolds";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useRows } from "../../hooks/useRows";
import { useTaskCounts } from "../../hooks/useTaskQuery";
import { useProject } from "../../providers/ProjectProvider";
import { isModel, nearestSheet } from "../../services/sheets";
import { colours, layout, sizes, space } from "../../theme";

export function DrawingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaTree, home } = useProject();
  const drawings = useRows("drawing")?.filter((drawing) => !isModel(drawing));
  const counts = useTaskCounts();
  const folds = useAreaFolds();

  function areaRows(node: AreaNode, all: Drawing[]): ReactElement {
    const { area } = node;
    const own = all.filter((drawing) => drawing.areaId === area.id);
    const open = counts?.within[area.id]?.open ?? 0;
    const sheet = own[0] ?? nearestSheet(all, areaTree, area.id);
    const sheetRows = own.map((drawing) => (
      <Row
        key={drawing.id}
        icon={MapIcon}
        title={drawing.name}
        depth={node.path.length - 1}
        onPress={() => router.push(`${home}/drawings/${drawing.id}`)}
      >
        <Readiness drawing={drawing} />
      </Row>
    ));
    if (area.parentId === null) {
      return (
        <>
          <SectionHeading title={area.name} note={t("tasks.openCount", { count: open })} />
          {sheetRows}
        </>
      );
    }
    return (
      <>
        <Row
          icon={own[0] && MapIcon}
          title={area.name}
          subtitle={sheet ? undefined : t("drawings.noDrawing")}
          depth={node.path.length - 2}
          trailing={<OpenCountPill count={open} />}
          control={(node.children.length > 0 || own.length > 1) && folds.toggle(node)}
          onPress={
            sheet &&
            (() => router.push(`${home}/drawings/${sheet.id}${own[0] ? "" : `?areaId=${area.id}`}`))
          }
        >
          {own[0] && <Readiness drawing={own[0]} />}
        </Row>
        {own.length > 1 && folds.isUnfolded(area.id) && sheetRows}
      </>
    );
  }

  return (
    <TabScreen>
      {!drawings && <Loading />}
      {drawings && areaTree.size === 0 && <EmptyState icon={MapIcon} text={t("drawings.empty")} />}
      {drawings && areaTree.size > 0 && (
        <FlashList
          data={folds.shown}
          keyExtractor={({ area }) => area.id}
          renderItem={({ item }) => areaRows(item, drawings)}
        />
      )}
    </TabScreen>
  );
}

function Readiness({ drawing }: { drawing: Drawing }): ReactNode {
  const { t } = useTranslation();
  const url = drawing.tilesUrl ?? "";
  const downloaded = useLocalQuery(["downloaded", url], (db) => listDownloaded(db, [url]), {
    topic: "files",
  });
  if (drawing.state === "failed")
    return (
      <Text variant="meta" colour={colours.danger}>
        {drawing.error}
      </Text>
    );
  if (drawing.state === "processing")
    return (
      <Text variant="meta" colour={colours.warning}>
        {t("drawings.processing")}
      </Text>
    );
  if (!downloaded?.length) return <Text variant="meta">{t("drawings.notDownloaded")}</Text>;
  return (
    <View style={[layout.line, { gap: space.xs }]}>
      <CircleCheck size={sizes.smallIcon} color={colours.success} />
      <Text variant="meta" colour={colours.success}>
        {t("drawings.readyOffline")}
      </Text>
    </View>
  );
}
