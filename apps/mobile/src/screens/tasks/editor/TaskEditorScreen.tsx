import { taskFields } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/fields/TextField";
import { Page } from "../../../components/Page";
import { PhotoButtons } from "../../../components/photos/PhotoButtons";
import { PhotoGrid } from "../../../components/photos/PhotoGrid";
import { Screen } from "../../../components/Screen";
import { useAction } from "../../../hooks/useAction";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useRow } from "../../../hooks/useLocalQuery";
import { usePhotoCapture } from "../../../hooks/usePhotoCapture";
import { useTray } from "../../../hooks/usePhotos";
import { useRemembered } from "../../../hooks/useRemembered";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { discardTaskForm, missingToOpen, saveTaskForm } from "../../../services/tasks/saveTask";
import { taskFormMemo, type TaskForm, type TaskValues } from "../../../services/tasks/taskForm";
import { listed } from "../../../services/wording";
import { AssignmentFields } from "./AssignmentFields";
import { ListValueFields } from "./ListValueFields";
import { PinField } from "./PinField";
import { StandardTextPicker } from "./StandardTextPicker";

export function TaskEditorScreen({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const [form, setForm] = useRemembered(taskFormMemo(project.id, taskId));
  if (!form) return <AbsentScreen title={t("words.entity.task")} row={form} />;
  return (
    <TaskEditor
      form={form}
      onChange={(changes) =>
        setForm({ ...form, isTouched: true, values: { ...form.values, ...changes } })
      }
    />
  );
}

function TaskEditor({
  form,
  onChange,
}: {
  form: TaskForm;
  onChange: (changes: Partial<TaskValues>) => void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { project } = useProject();
  const toast = useToast();
  const { taskId, values, opened } = form;
  const drawing = useRow("drawing", values.drawingId);
  const photos = useTray(taskId) ?? [];
  const capture = usePhotoCapture({ tray: taskId });
  const guard = useLeaveGuard(form.isTouched || photos.length > 0, () =>
    discardTaskForm(account, project.id, taskId),
  );
  const [hasTriedSaving, setTriedSaving] = useState(false);

  const { error } = taskFields.safeParse(values);
  const errors = error && hasTriedSaving ? z.flattenError(error).fieldErrors : {};

  const save = useAction(async () => {
    setTriedSaving(true);
    const task = await saveTaskForm(account, project.id, form);
    const missing = listed(missingToOpen(task).map((part) => t(`editor.missing.${part}`)));
    if (missing) toast(t("editor.savedAsDraft", { missing }));
    guard.leave();
  });

  const footer = (
    <>
      <PhotoButtons capture={capture} />
      <Button
        label={t("general.save")}
        onPress={save.run}
        isBusy={save.isBusy || capture.isBusy}
        grows
      />
    </>
  );
  const fields = { values, onChange };

  return (
    <Screen
      title={t(opened ? "editor.editTitle" : "editor.newTitle")}
      subtitle={drawing ? t("editor.placedOn", { name: drawing.name }) : undefined}
      footer={footer}
    >
      <Page>
        <AssignmentFields {...fields} mayBeDraft={!opened || opened.status === "draft"} />
        <StandardTextPicker {...fields} isNewTask={!opened} />
        <TextField
          label={t("words.field.title")}
          value={values.title}
          onChangeText={(title) => onChange({ title })}
          error={errors.title?.[0]}
        />
        <PhotoGrid photos={photos} tray={taskId} />
        <TextField
          label={t("words.field.description")}
          value={values.description}
          onChangeText={(description) => onChange({ description })}
          error={errors.description?.[0]}
          multiline
        />
        <ListValueFields {...fields} />
        <PinField taskId={taskId} values={values} />
      </Page>
      {guard.question}
    </Screen>
  );
}
