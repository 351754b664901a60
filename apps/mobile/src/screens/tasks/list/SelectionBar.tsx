import type { Task } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import type { TaskFilter } from "../../../db/taskFilter";
import { getTasks, listTaskIds } from "../../../db/tasks";
import { useAction } from "../../../hooks/useAction";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { SelectionMenu } from "./SelectionMenu";

interface SelectionBarProps {
  filter: TaskFilter;
  selection: string[];
  /** Null ends the selecting. */
  onChange: (selection: string[] | null) => void;
}

export function SelectionBar({ filter, selection, onChange }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { db } = useAccount().database;
  const scope = useProject();
  const [tasks, setTasks] = useState<Task[] | null>(null);
  const selectAll = useAction(async () => onChange(await listTaskIds(db, scope, filter)));
  const openMenu = useAction(async () => setTasks(await getTasks(db, selection)));
  const count = selection.length;

  return (
    <>
      <Button label={t("tasks.select.all")} look="outline" onPress={selectAll.run} />
      <Button
        label={count > 0 ? t("tasks.select.act", { count }) : t("tasks.select.none")}
        isDisabled={count === 0}
        onPress={openMenu.run}
        grows
      />
      {tasks && (
        <SelectionMenu tasks={tasks} onDone={() => onChange(null)} onClose={() => setTasks(null)} />
      )}
    </>
  );
}
