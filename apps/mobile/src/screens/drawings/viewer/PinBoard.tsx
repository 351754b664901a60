import {
  groundToPin,
  isAccurate,
  isOnSheet,
  type Drawing,
  type LatLng,
  type Point,
} from "@plumbmark/shared";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Overlay } from "../../../components/Overlay";
import { HereCard } from "../../../components/tasks/HereCard";
import type { TaskFilter } from "../../../db/taskFilter";
import { listPins } from "../../../db/tasks";
import type { Fix } from "../../../device";
import { useAction } from "../../../hooks/useAction";
import { useLocate } from "../../../hooks/useLocate";
import { useNewTask } from "../../../hooks/useTaskEditor";
import { useTaskQuery } from "../../../hooks/useTaskQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { describePoorFix } from "../../../services/locate";
import { LocateButton } from "../LocateButton";
import type { Cluster } from "./clusters";
import { OwnPosition, TaskMarkers } from "./Markers";
import { Placing } from "./Placing";
import { RecordingBar, SavedNote } from "./RecordingBar";
import { SelectedTask, StackedTasksSheet } from "./SelectedTask";
import { SheetView } from "./SheetView";
import { useRecordingArea } from "./useRecordingArea";
import type { Stage } from "./useStage";

type Mode =
  | { is: "browsing" }
  | { is: "placing"; hint: string }
  | { is: "showingTask"; taskId: string }
  | { is: "choosingTask"; taskIds: string[] }
  | { is: "located"; fix: Fix; pin: Point; accuracy: number };

const BROWSING: Mode = { is: "browsing" };

interface PinBoardProps {
  stage: Stage;
  folder: string;
  drawing: Drawing;
  version: number;
  filter: TaskFilter;
  areaId: string | undefined;
  taskId: string | undefined;
}

/** A sheet with its tasks' pins, and the ways to add one. */
export function PinBoard({
  stage,
  folder,
  drawing,
  version,
  filter,
  areaId,
  taskId,
}: PinBoardProps): ReactNode {
  const { t } = useTranslation();
  const mayRecord = useProject().mayRecord && !drawing.deleted;
  const toast = useToast();
  const openEditor = useNewTask();
  const recording = useRecordingArea(drawing, areaId);
  const locate = useLocate(showFix);
  const pins = useTaskQuery(["pins", drawing.id, filter], (db, scope) =>
    listPins(db, scope, filter, drawing.id),
  );
  const [mode, setMode] = useState<Mode>(taskId ? { is: "showingTask", taskId } : BROWSING);
  const browse = (): void => setMode(BROWSING);
  const showTask = (id: string): void => setMode({ is: "showingTask", taskId: id });

  const newTask = useAction(async (pin: Point, position?: LatLng) => {
    const place = { drawingId: drawing.id, drawingVersion: version, pinX: pin.x, pinY: pin.y };
    recording.expectTask(
      await openEditor({
        ...place,
        areaId: recording.areaId,
        lat: position?.lat ?? null,
        lng: position?.lng ?? null,
      }),
    );
    browse();
  });

  function openCluster({ pins: [first, ...others] }: Cluster): void {
    recording.expectTask(null);
    if (others.length === 0) showTask(first.id);
    else if (!stage.zoomInOn(first))
      setMode({ is: "choosingTask", taskIds: [first, ...others].map(({ id }) => id) });
  }

  function showFix(fix: Fix | null): void {
    if (!fix || !isAccurate(fix) || !drawing.georef) return askForPin(describePoorFix(fix));
    const pin = groundToPin(drawing.georef, stage.sheet, fix);
    if (!isOnSheet(pin)) return askForPin(t("viewer.locate.offSheet"));
    setMode({
      is: "located",
      fix,
      pin,
      accuracy: ((fix.accuracy ?? 0) / drawing.georef.scale) * stage.sheet.width,
    });
    stage.showPin(pin);
  }

  function askForPin(hint: string): void {
    if (mayRecord) setMode({ is: "placing", hint });
    else toast(hint);
  }

  const buttons = drawing.georef && !drawing.deleted && <LocateButton locate={locate} />;

  return (
    <>
      <SheetView stage={stage} folder={folder} onLongPress={mayRecord ? newTask.run : undefined}>
        {mode.is === "located" && (
          <OwnPosition stage={stage} pin={mode.pin} accuracy={mode.accuracy} />
        )}
        {pins && (
          <TaskMarkers
            stage={stage}
            pins={pins}
            selectedId={mode.is === "showingTask" ? mode.taskId : null}
            onPress={openCluster}
          />
        )}
      </SheetView>
      {mode.is === "placing" ? (
        <Placing hint={mode.hint}>
          <Button label={t("general.cancel")} look="outline" onPress={browse} />
          <Button
            label={t("viewer.placeHere")}
            onPress={() => newTask.run(stage.pinInMiddle())}
            grows
          />
        </Placing>
      ) : (
        <Overlay buttons={buttons}>
          {mode.is === "showingTask" && (
            <SelectedTask
              taskId={mode.taskId}
              drawing={drawing}
              version={version}
              onClose={browse}
            />
          )}
          {mode.is === "located" && (
            <HereCard
              fix={mode.fix}
              onNewTask={() => newTask.run(mode.pin, mode.fix)}
              onClose={browse}
            />
          )}
          {mode.is === "browsing" && recording.justSaved && (
            <SavedNote task={recording.justSaved} />
          )}
          {mode.is === "browsing" && mayRecord && (
            <RecordingBar
              drawing={drawing}
              areaId={recording.areaId}
              onChoose={recording.chooseArea}
            >
              <IconButton
                icon={Plus}
                label={t("editor.newTitle")}
                look="main"
                onPress={() => askForPin(t("viewer.placeHint"))}
              />
            </RecordingBar>
          )}
        </Overlay>
      )}
      {mode.is === "choosingTask" && (
        <StackedTasksSheet taskIds={mode.taskIds} onChoose={showTask} onClose={browse} />
      )}
    </>
  );
}
