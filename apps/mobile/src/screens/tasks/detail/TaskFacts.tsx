import { formatDay, isOverdue, type Task } from "@plumbmark/shared";
import { router } from "expo-router";
import Box from "lucide-react-native/icons/box";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { describeDue } from "../../../components/tasks/TaskRow";
import { useMemberNames, useVisibleRoot } from "../../../hooks/useRows";
import { useProject } from "../../../providers/ProjectProvider";
import { positionOf } from "../../../services/maps/places";
import { dotted, formatPosition } from "../../../services/wording";
import { colours } from "../../../theme";
import { PinPlace } from "./PinPlace";

export function TaskFacts({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { companyName, today, home } = useProject();
  const nameOf = useMemberNames([task.responsibleMemberId]);
  const checklist = useVisibleRoot("checklist", task.checklistId);
  const { dueDate } = task;
  const position = positionOf(task);
  const isLate = isOverdue(task, today);

  return (
    <Card>
      <Fact
        label={t("words.field.responsibleCompanyId")}
        value={companyName(task.responsibleCompanyId) ?? t("tasks.notChosen")}
      />
      <Fact label={t("words.field.responsibleMemberId")} value={nameOf(task.responsibleMemberId)} />
      <Fact
        label={t("words.field.dueDate")}
        value={dueDate && dotted(formatDay(dueDate, today), isLate && describeDue(task, today))}
        colour={isLate ? colours.danger : undefined}
      />
      {Object.entries(task.listValues).map(([name, value]) => (
        <Fact key={name} label={name} value={value} />
      ))}
      <Fact label={t("tasks.position")} value={position && formatPosition(position)} />
      <PinPlace task={task} />
      {task.modelElementId !== null && (
        <Button
          icon={Box}
          label={t("tasks.showInModel")}
          look="outline"
          onPress={() => router.push(`${home}/model?taskId=${task.id}`)}
        />
      )}
      {checklist && (
        <Button
          icon={ClipboardCheck}
          label={t("tasks.fromChecklist", { name: checklist.name })}
          look="outline"
          onPress={() => router.push(`${home}/checklists/${checklist.id}`)}
        />
      )}
    </Card>
  );
}
