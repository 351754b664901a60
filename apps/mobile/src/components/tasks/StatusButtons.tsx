import { allowedMoves, type Task, type TaskStatus } from "@plumbmark/shared";
import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Send from "lucide-react-native/icons/send";
import Wrench from "lucide-react-native/icons/wrench";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useEdit } from "../../hooks/useEdit";
import { useProject } from "../../providers/ProjectProvider";
import { Button } from "../Button";
import { FixSheet } from "./FixSheet";
import { ReasonSheet } from "./ReasonSheet";

export function useAllowedMoves(task: Task): TaskStatus[] {
  const { access, project } = useProject();
  return project.archived ? [] : allowedMoves(access, task);
}

/** The moves that this person may make, for a `layout.line` or an action bar. */
export function StatusButtons({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { mayRecord } = useProject();
  const edit = useEdit();
  const moves = useAllowedMoves(task);
  // A sheet keeps the task as the person saw it, so that a sync meanwhile shows as a conflict.
  const [asking, setAsking] = useState<{ seen: Task; to: "fixed" | "rejected" | "open" } | null>(
    null,
  );
  const close = (): void => setAsking(null);

  const move = useAction((to: TaskStatus) => edit((editor) => editor.move("task", task, to)));
  const fixAndClose = useAction(() =>
    edit(async (editor) => editor.move("task", await editor.move("task", task, "fixed"), "closed")),
  );

  return (
    <>
      {moves.includes("open") && task.status === "draft" && (
        <Button icon={Send} label={t("tasks.move.open")} onPress={() => move.run("open")} grows />
      )}
      {moves.includes("open") && task.status === "closed" && (
        <Button
          icon={RotateCcw}
          label={t("tasks.move.reopen")}
          look="outline"
          onPress={() => setAsking({ seen: task, to: "open" })}
          grows
        />
      )}
      {moves.includes("fixed") && (
        <Button
          icon={Wrench}
          label={t("tasks.move.fixed")}
          look={mayRecord ? "secondary" : "primary"}
          onPress={() => setAsking({ seen: task, to: "fixed" })}
          grows
        />
      )}
      {moves.includes("fixed") && mayRecord && (
        <Button
          icon={Check}
          label={t("tasks.move.fixedAndClose")}
          onPress={fixAndClose.run}
          grows
        />
      )}
      {moves.includes("rejected") && (
        <Button
          icon={X}
          label={t("tasks.move.rejected")}
          look="danger"
          onPress={() => setAsking({ seen: task, to: "rejected" })}
        />
      )}
      {moves.includes("closed") && (
        <Button
          icon={Check}
          label={t("tasks.move.closed")}
          onPress={() => move.run("closed")}
          grows
        />
      )}

      {asking?.to === "fixed" && <FixSheet task={asking.seen} onClose={close} />}
      {asking && asking.to !== "fixed" && (
        <ReasonSheet tasks={[asking.seen]} to={asking.to} onDone={close} onClose={close} />
      )}
    </>
  );
}
