import type { Task } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DueDateField } from "../../../components/fields/DateField";
import { ResponsibleFields } from "../../../components/fields/ProjectFields";
import { FormSheet } from "../../../components/FormSheet";
import { useEdit } from "../../../hooks/useEdit";

interface BulkEditSheetProps {
  tasks: Task[];
  part: "responsible" | "dueDate";
  onDone: () => void;
  onClose: () => void;
}

export function BulkEditSheet({ tasks, part, onDone, onClose }: BulkEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const [changes, setChanges] = useState<Partial<Task>>({});
  const { responsibleCompanyId = null, responsibleMemberId = null, dueDate = null } = changes;
  const isChosen = Object.keys(changes).length > 0;

  async function submit(): Promise<void> {
    await edit(async (editor) => {
      for (const task of tasks) await editor.update("task", task, changes);
    });
    onDone();
  }

  return (
    <FormSheet
      title={t(`tasks.select.${part}`)}
      submitLabel={
        isChosen ? t("tasks.select.apply", { count: tasks.length }) : t("tasks.select.chooseFirst")
      }
      isDisabled={!isChosen}
      onSubmit={submit}
      onClose={onClose}
      hasChanges={false}
    >
      {part === "responsible" ? (
        <ResponsibleFields
          value={{ responsibleCompanyId, responsibleMemberId }}
          onChange={setChanges}
        />
      ) : (
        <DueDateField value={dueDate} onChange={(day) => setChanges({ dueDate: day })} />
      )}
    </FormSheet>
  );
}
