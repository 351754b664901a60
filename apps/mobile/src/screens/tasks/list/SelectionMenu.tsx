import { allowedMoves, TASK_STATUSES, type Task, type TaskStatus } from "@plumbmark/shared";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileText from "lucide-react-native/icons/file-text";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { ReasonSheet } from "../../../components/tasks/ReasonSheet";
import { useAction } from "../../../hooks/useAction";
import { useEdit } from "../../../hooks/useEdit";
import { useReportOnTasks } from "../../../hooks/useReportOnTasks";
import { useProject } from "../../../providers/ProjectProvider";
import { missingToOpen } from "../../../services/tasks/saveTask";
import { BulkEditSheet } from "./BulkEditSheet";

interface SelectionMenuProps {
  tasks: Task[];
  onDone: () => void;
  onClose: () => void;
}

export function SelectionMenu({ tasks, onDone, onClose }: SelectionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { access, mayRecord } = useProject();
  const edit = useEdit();
  const reportOn = useReportOnTasks();
  const [step, setStep] = useState<"responsible" | "dueDate" | "rejected" | "open" | null>(null);
  const movableTo = (to: TaskStatus): Task[] =>
    tasks.filter(
      (task) => allowedMoves(access, task).includes(to) && missingToOpen(task).length === 0,
    );
  // A contractor's move needs a photo of each fix, so only supervisors move several at once.
  const moves = mayRecord ? TASK_STATUSES.filter((to) => movableTo(to).length > 0) : [];

  const move = useAction(async (to: TaskStatus) => {
    if (to === "rejected" || (to === "open" && tasks.some(({ status }) => status === "closed")))
      return setStep(to);
    await edit(async (editor) => {
      for (const task of movableTo(to)) await editor.move("task", task, to);
    });
    onDone();
  });

  const report = useAction(async () => {
    await reportOn(tasks.map(({ id }) => id));
    onDone();
  });

  if (step === "responsible" || step === "dueDate")
    return <BulkEditSheet tasks={tasks} part={step} onDone={onDone} onClose={onClose} />;
  if (step)
    return <ReasonSheet tasks={movableTo(step)} to={step} onDone={onDone} onClose={onClose} />;
  return (
    <Sheet title={t("tasks.count", { count: tasks.length })} onClose={onClose} holdsRows>
      <Row icon={FileText} title={t("tasks.select.report")} onPress={report.run} />
      {mayRecord && (
        <Row
          icon={Users}
          title={t("tasks.select.responsible")}
          onPress={() => setStep("responsible")}
        />
      )}
      {mayRecord && (
        <Row
          icon={CalendarDays}
          title={t("tasks.select.dueDate")}
          onPress={() => setStep("dueDate")}
        />
      )}
      {moves.map((to) => (
        <Row
          key={to}
          icon={ArrowRight}
          title={t("tasks.select.moveTo", { status: t(`words.status.${to}`) })}
          subtitle={t("tasks.select.movable", { count: movableTo(to).length, total: tasks.length })}
          hasChevron={false}
          onPress={() => move.run(to)}
        />
      ))}
    </Sheet>
  );
}
