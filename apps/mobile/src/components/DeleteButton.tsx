import { can, isRoot, type EntityRow, type RootRow } from "@plumbmark/shared";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useEdit } from "../hooks/useEdit";
import { useProject } from "../providers/ProjectProvider";
import { ConfirmSheet } from "./ConfirmSheet";
import { goBack } from "./Header";
import { IconButton } from "./IconButton";

interface DeleteButtonProps {
  subject: EntityRow;
  /** What the subject hangs on, if anything. */
  root?: RootRow;
  /** In a header it deletes what the screen shows, and so goes back afterwards. */
  place?: "header" | "row";
}

/** Asks, then deletes. It shows only to those who may. */
export function DeleteButton({ subject, root, place = "header" }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { access, project } = useProject();
  const edit = useEdit();
  const [isAsking, setAsking] = useState(false);
  const kind = t(`words.entity.${subject.entity}`).toLowerCase();

  async function remove(): Promise<void> {
    await edit((editor) => editor.remove(subject.entity, subject.row.id));
    if (place === "header") goBack();
  }

  if (
    project.archived ||
    !can(access, { op: "delete", subject, root: isRoot(subject) ? subject : (root ?? null) })
  )
    return null;
  return (
    <>
      <IconButton
        icon={Trash}
        label={t("general.deleteKind", { kind })}
        look={place === "header" ? "header" : "plain"}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t("general.deleteTitle", { kind })}
          text={t("general.deleteText")}
          confirmLabel={t("general.delete")}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
