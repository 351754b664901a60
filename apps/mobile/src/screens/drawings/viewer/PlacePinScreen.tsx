import { pinOf, versionOf, type Point } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { Button } from "../../../components/Button";
import { goBack } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { useRow } from "../../../hooks/useLocalQuery";
import { useRemembered } from "../../../hooks/useRemembered";
import { useProject } from "../../../providers/ProjectProvider";
import { taskFormMemo, type TaskForm } from "../../../services/tasks/taskForm";
import { Placing } from "./Placing";
import { SheetLoader } from "./SheetLoader";
import { SheetView } from "./SheetView";
import { useOpenedVersion } from "./useOpenedVersion";

function withPin(form: TaskForm, drawingId: string, drawingVersion: number, pin: Point): TaskForm {
  const place = { drawingId, drawingVersion, pinX: pin.x, pinY: pin.y };
  // Moving a pin says that the GPS position which placed it was wrong.
  const position = pinOf(form.values) && { lat: null, lng: null };
  return { ...form, isTouched: true, values: { ...form.values, ...place, ...position } };
}

/** Places or moves the pin of the task that is open in the editor. */
export function PlacePinScreen({
  drawingId,
  taskId,
}: {
  drawingId: string;
  taskId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const drawing = useRow("drawing", drawingId);
  const version = useOpenedVersion(drawingId);
  const [form, setForm] = useRemembered(taskFormMemo(project.id, taskId));
  if (!drawing) return <AbsentScreen title={t("words.entity.drawing")} row={drawing} />;
  if (!form) return <AbsentScreen title={drawing.name} row={form} />;
  if (!version) return <AbsentScreen title={drawing.name} row={undefined} />;

  const place = (pin: Point): void => {
    setForm(withPin(form, drawingId, version, pin));
    goBack();
  };

  return (
    <Screen title={drawing.name} subtitle={form.values.title}>
      <SheetLoader
        drawing={drawing}
        version={versionOf(drawing, version)}
        startAt={pinOf(form.values)}
      >
        {(stage, folder) => (
          <>
            <SheetView stage={stage} folder={folder} onLongPress={place} />
            <Placing hint={t("viewer.placeHint")}>
              <Button
                label={t("viewer.placeHere")}
                onPress={() => place(stage.pinInMiddle())}
                grows
              />
            </Placing>
          </>
        )}
      </SheetLoader>
    </Screen>
  );
}
