import type { Task } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useEdit } from "../../hooks/useEdit";
import { TextField } from "../fields/TextField";
import { FormSheet } from "../FormSheet";

interface ReasonSheetProps {
  tasks: Task[];
  to: "rejected" | "open";
  onDone: () => void;
  onClose: () => void;
}

/** Rejects or reopens, with a reason that may be skipped. */
export function ReasonSheet({ tasks, to, onDone, onClose }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const [reason, setReason] = useState("");

  async function submit(): Promise<void> {
    await edit(async (editor) => {
      for (const task of tasks) await editor.move("task", task, to, reason);
    });
    onDone();
  }

  return (
    <FormSheet
      title={t(`tasks.reason.${to}.title`)}
      submitLabel={t(`tasks.reason.${to}.submit`)}
      onSubmit={submit}
      onClose={onClose}
      hasChanges={reason !== ""}
    >
      <TextField
        label={t("tasks.reason.label")}
        value={reason}
        onChangeText={setReason}
        multiline
      />
    </FormSheet>
  );
}
