import { formatAreaPath, pinOf, versionOf } from "@plumbmark/shared";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import ListFilter from "lucide-react-native/icons/list-filter";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { Sheet } from "../../../components/Sheet";
import { Strip } from "../../../components/Strip";
import { FilterSheet } from "../../../components/tasks/FilterSheet";
import { Text } from "../../../components/Text";
import { isFiltering, NO_FILTER, taskFilterMemo } from "../../../db/taskFilter";
import { useRow } from "../../../hooks/useLocalQuery";
import { useRemembered } from "../../../hooks/useRemembered";
import { useProject } from "../../../providers/ProjectProvider";
import { tones } from "../../../theme";
import { ViewSwitch } from "../ViewSwitch";
import { PinBoard } from "./PinBoard";
import { SheetLoader } from "./SheetLoader";
import { useOpenedVersion } from "./useOpenedVersion";

export interface DrawingParams {
  drawingId: string;
  /** The area that new tasks go to, when it isn't the drawing's own. */
  areaId?: string;
  /** A task to open on. */
  taskId?: string;
  version?: string;
}

export function DrawingScreen(params: DrawingParams): ReactNode {
  const { t } = useTranslation();
  const { project, areaTree, home } = useProject();
  const drawing = useRow("drawing", params.drawingId);
  const openedVersion = useOpenedVersion(params.drawingId);
  const task = useRow("task", params.taskId ?? null);
  const [remembered, setFilter] = useRemembered(taskFilterMemo(project.id, "pins"));
  const filter = remembered ?? NO_FILTER;
  const [openSheet, setOpenSheet] = useState<"filter" | "warnings" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!drawing || !openedVersion || task === undefined)
    return (
      <AbsentScreen title={t("words.entity.drawing")} row={drawing === null ? null : undefined} />
    );

  const version = versionOf(drawing, Number(params.version ?? openedVersion));
  const isCurrent = version.version === drawing.version;
  const actions = (
    <>
      <ViewSwitch
        showing="sheet"
        onSwitch={() => router.push(`${home}/map?drawingId=${drawing.id}`)}
      />
      <IconButton
        icon={ListFilter}
        label={t("viewer.filterPins")}
        look="header"
        isActive={isFiltering(filter)}
        onPress={() => setOpenSheet("filter")}
      />
    </>
  );
  const place = areaTree.get(drawing.areaId)?.path.filter((area) => area.name !== drawing.name);

  return (
    <Screen title={drawing.name} subtitle={formatAreaPath(place ?? [])} actions={actions}>
      {drawing.deleted && (
        <Strip icon={TriangleAlert} text={t("viewer.deleted")} tone={tones.warning} />
      )}
      {!isCurrent && (
        <Strip
          icon={History}
          text={t("viewer.earlierVersion", { version: version.version })}
          tone={tones.warning}
          onPress={() => router.setParams({ version: drawing.version })}
        />
      )}
      {isCurrent && drawing.warnings.length > 0 && (
        <Strip
          icon={TriangleAlert}
          text={t("viewer.warnings")}
          tone={tones.neutral}
          onPress={() => setOpenSheet("warnings")}
        />
      )}
      <SheetLoader drawing={drawing} version={version} startAt={task && pinOf(task)}>
        {(stage, folder) => (
          <PinBoard
            stage={stage}
            folder={folder}
            drawing={drawing}
            version={version.version}
            filter={filter}
            areaId={params.areaId}
            taskId={params.taskId}
          />
        )}
      </SheetLoader>
      {openSheet === "filter" && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={closeSheet} />
      )}
      {openSheet === "warnings" && (
        <Sheet title={t("viewer.warnings")} onClose={closeSheet}>
          {drawing.warnings.map((warning) => (
            <Text key={warning}>{warning}</Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
