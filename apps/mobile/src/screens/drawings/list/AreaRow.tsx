import { formatAreaPath, type AreaNode } from "@plumbmark/shared";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OpenCountPill } from "../../../components/Pill";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import type { Tally } from "../../../db/taskCounts";
import type { AreaFolds } from "../../../hooks/useAreaFolds";
import { useShowTasks } from "../../../hooks/useTaskQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { nearestSheet } from "../../../services/sheets";
import { dotted } from "../../../services/wording";
import { sizes } from "../../../theme";
import { isViewable, mostPressing, type DrawingOnPhone } from "./drawingStatus";
import { StatusLine, statusTile } from "./StatusLine";
import { useDrawingLinks } from "./useDrawings";

interface AreaRowProps {
  node: AreaNode;
  /** All of the project's, since an area with none opens the nearest one above it. */
  sheets: DrawingOnPhone[];
  tally: Tally | undefined;
  checklistTick: ReactNode;
  /** Without them the row stands alone, and says where the area is. */
  folds: AreaFolds | undefined;
  onAddDrawing: () => void;
}

export function AreaRow({
  node,
  sheets,
  tally,
  checklistTick,
  folds,
  onAddDrawing,
}: AreaRowProps): ReactNode {
  const { t } = useTranslation();
  const { areaTree, maySetUp } = useProject();
  const links = useDrawingLinks();
  const showTasks = useShowTasks();
  const { area, path, children } = node;
  const own = sheets.filter(({ areaId }) => areaId === area.id);
  const [first] = own;
  const nearest = nearestSheet(sheets, areaTree, area.id);
  const status = mostPressing(own);
  const isMajor = own.length > 0 || area.kind === "floor" || area.kind === "building";
  const contents = dotted(
    own.length > 1 && t("drawings.count", { count: own.length }),
    children.length > 0 && t("drawings.areaCount", { count: children.length }),
  );
  const withoutSheet = dotted(isMajor && t("drawings.noDrawing"), contents);

  function open(): void {
    if (first && maySetUp && !own.some(isViewable)) links.open(first);
    else if (nearest) links.view(nearest, area.id);
    else if (first) links.view(first);
    else if (maySetUp && isMajor) onAddDrawing();
    else showTasks({ areaId: area.id });
  }

  return (
    <Row
      {...(isMajor ? statusTile(MapIcon, status) : { leading: <View style={styles.noTile} /> })}
      title={area.name}
      subtitle={folds ? undefined : formatAreaPath(path.slice(0, -1))}
      depth={folds && Math.max(0, path.length - (isMajor ? 2 : 3))}
      trailing={
        <>
          {checklistTick}
          <OpenCount tally={tally} isMajor={isMajor} />
        </>
      }
      control={(children.length > 0 || own.length > 1) && folds?.toggle(node)}
      onPress={open}
      onLongPress={first && links.manage && (() => links.manage?.(first))}
    >
      {status && <StatusLine status={status} note={contents} />}
      {!status && withoutSheet !== "" && <Text variant="meta">{withoutSheet}</Text>}
    </Row>
  );
}

function OpenCount({ tally, isMajor }: { tally: Tally | undefined; isMajor: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isMajor) return tally && <OpenCountPill count={tally.open} />;
  return (
    <Text variant="meta">
      {tally ? t("tasks.openCount", { count: tally.open }) : t("tasks.none")}
    </Text>
  );
}

const styles = StyleSheet.create({ noTile: { width: sizes.tile } });
