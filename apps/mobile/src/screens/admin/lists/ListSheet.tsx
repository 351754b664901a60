import { zodResolver } from "@hookform/resolvers/zod";
import { field, type ListField } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField } from "../../../components/fields/TextField";
import { FormSheet } from "../../../components/FormSheet";
import { Text } from "../../../components/Text";
import { useEdit } from "../../../hooks/useEdit";
import { linesRule } from "../lines";
import { PASTE_BOX } from "../pasteBox";

interface ListSheetProps {
  /** Undefined for a new one. */
  list: ListField | undefined;
  others: ListField[];
  onClose: () => void;
}

export function ListSheet({ list, others, onClose }: ListSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  // A task files its values under the lists' names, so two lists of one name would be one field.
  const takenNames = others.map(({ name }) => name.toLowerCase());
  const schema = z.object({
    name: field.name.refine(
      (name) => !takenNames.includes(name.toLowerCase()),
      t("admin.lists.nameTaken"),
    ),
    values: linesRule(field.name),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: list?.name ?? "", values: list?.values.join("\n") ?? "" },
  });

  const save = handleSubmit(async (fields) => {
    await edit((editor) =>
      list ? editor.update("listField", list, fields) : editor.create("listField", fields),
    );
    onClose();
  });

  return (
    <FormSheet
      title={t(list ? "admin.lists.edit" : "admin.lists.add")}
      submitLabel={t("general.save")}
      onSubmit={save}
      onClose={onClose}
      hasChanges={formState.isDirty}
    >
      <FormTextField control={control} name="name" label={t("admin.lists.name")} />
      <FormTextField
        control={control}
        name="values"
        label={t("words.field.values")}
        {...PASTE_BOX}
      />
      <Text variant="meta">
        {t("admin.lines.hint")} {t("admin.lists.keepsRecords")}
      </Text>
    </FormSheet>
  );
}
