import { zodResolver } from "@hookform/resolvers/zod";
import { newLines, readLines } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField } from "../../components/fields/TextField";
import { FormSheet } from "../../components/FormSheet";
import { Text } from "../../components/Text";
import { useEdit } from "../../hooks/useEdit";
import type { Editor } from "../../sync/editor";
import { linesRule } from "./lines";
import { PASTE_BOX } from "./pasteBox";

interface AddLinesSheetProps {
  title: string;
  /** Which texts word the sheet. */
  of: "companies" | "texts" | "areas";
  rule: z.ZodString;
  /** What is there already, and isn't added again. */
  known: string[];
  add: (editor: Editor, line: string, index: number) => Promise<unknown>;
  onClose: () => void;
  /** Fields that hold for every line. */
  children?: ReactNode;
}

/** Adds a row for each line that is typed or pasted: all of them, or none. */
export function AddLinesSheet({
  title,
  of,
  rule,
  known,
  add,
  onClose,
  children,
}: AddLinesSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ lines: linesRule(rule) })),
    defaultValues: { lines: "" },
  });
  const typed = readLines(useWatch({ control, name: "lines" }));
  const count = newLines(typed, known).length;
  const repeats = typed.length - count;

  const save = handleSubmit(async ({ lines }) => {
    await edit(async (editor) => {
      for (const [index, line] of newLines(lines, known).entries()) await add(editor, line, index);
    });
    onClose();
  });

  return (
    <FormSheet
      title={title}
      submitLabel={count > 0 ? t(`admin.${of}.submit`, { count }) : t("admin.lines.nothingNew")}
      isDisabled={count === 0}
      onSubmit={save}
      onClose={onClose}
      hasChanges={formState.isDirty}
    >
      {children}
      <FormTextField control={control} name="lines" label={t(`admin.${of}.names`)} {...PASTE_BOX} />
      <Text variant="meta">
        {repeats > 0 ? t("admin.lines.repeats", { count: repeats }) : t("admin.lines.hint")}
      </Text>
    </FormSheet>
  );
}
