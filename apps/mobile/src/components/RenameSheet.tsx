import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useEdit } from "../hooks/useEdit";
import type { Editor } from "../sync/editor";
import { FormTextField } from "./fields/TextField";
import { FormSheet } from "./FormSheet";

interface RenameSheetProps {
  title: string;
  label: string;
  name: string;
  rule: z.ZodString;
  rename: (editor: Editor, name: string) => Promise<unknown>;
  onClose: () => void;
}

export function RenameSheet({
  title,
  label,
  name,
  rule,
  rename,
  onClose,
}: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: rule })),
    defaultValues: { name },
  });
  const save = handleSubmit(async (values) => {
    await edit((editor) => rename(editor, values.name));
    onClose();
  });

  return (
    <FormSheet
      title={title}
      submitLabel={t("general.save")}
      onSubmit={save}
      onClose={onClose}
      hasChanges={formState.isDirty}
    >
      <FormTextField control={control} name="name" label={label} />
    </FormSheet>
  );
}
