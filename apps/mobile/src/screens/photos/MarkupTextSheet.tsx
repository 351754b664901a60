import { field, parseOrRefuse } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../components/fields/TextField";
import { FormSheet } from "../../components/FormSheet";

export function MarkupTextSheet({
  onAdd,
  onClose,
}: {
  onAdd: (text: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");

  async function submit(): Promise<void> {
    onAdd(parseOrRefuse(field.name, text));
    onClose();
  }

  return (
    <FormSheet
      title={t("photos.addText")}
      submitLabel={t("general.add")}
      onSubmit={submit}
      onClose={onClose}
      hasChanges={text !== ""}
    >
      <TextField label={t("photos.textOnPhoto")} value={text} onChangeText={setText} autoFocus />
    </FormSheet>
  );
}
