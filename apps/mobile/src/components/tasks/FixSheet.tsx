import type { Task } from "@plumbmark/shared";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { writeMemo } from "../../db/memos";
import { useAction } from "../../hooks/useAction";
import { useEdit } from "../../hooks/useEdit";
import { usePhotoCapture } from "../../hooks/usePhotoCapture";
import { useTray } from "../../hooks/usePhotos";
import { useRemembered } from "../../hooks/useRemembered";
import { useAccount } from "../../providers/AccountProvider";
import { useProject } from "../../providers/ProjectProvider";
import { attachTray, changeTray } from "../../services/photos/tray";
import { layout, sizes } from "../../theme";
import { TextField } from "../fields/TextField";
import { FormSheet } from "../FormSheet";
import { IconButton } from "../IconButton";
import { Thumbnail } from "../photos/MarkedPhoto";
import { PhotoButtons } from "../photos/PhotoButtons";

const noteSchema = z.string();

/** Marks a task fixed. Its note and photos are kept if the sheet is closed or the app is killed. */
export function FixSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { mayRecord } = useProject();
  const edit = useEdit();
  const tray = `fix-${task.id}`;
  const noteMemo = { key: `fixNote/${task.id}`, schema: noteSchema };
  const [note, setNote] = useRemembered(noteMemo);
  const photos = useTray(tray) ?? [];
  const capture = usePhotoCapture({ tray });
  const remove = useAction((id: string) =>
    changeTray(account, tray, (all) => all.filter((photo) => photo.id !== id)),
  );
  const needsPhoto = !mayRecord && photos.length === 0;

  async function submit(): Promise<void> {
    await edit(async (editor) => {
      await attachTray(editor, tray, { parentType: "task", parentId: task.id, showsFix: true });
      await editor.move("task", task, "fixed", note ?? "");
      await writeMemo(editor.tx, noteMemo, null);
    });
    onClose();
  }

  return (
    <FormSheet
      title={t("tasks.fix.title")}
      submitLabel={t(needsPhoto ? "tasks.fix.needsPhoto" : "tasks.fix.submit")}
      isDisabled={needsPhoto || capture.isBusy}
      onSubmit={submit}
      onClose={onClose}
      hasChanges={false}
    >
      <View style={layout.line}>
        <PhotoButtons capture={capture} />
      </View>
      {photos.length > 0 && (
        <View style={layout.wrap}>
          {photos.map((photo) => (
            <View key={photo.id} style={layout.centred}>
              <Thumbnail photo={photo} width={sizes.photo} />
              <IconButton
                icon={Trash}
                label={t("photos.remove")}
                onPress={() => remove.run(photo.id)}
              />
            </View>
          ))}
        </View>
      )}
      <TextField label={t("tasks.fix.note")} value={note ?? ""} onChangeText={setNote} multiline />
    </FormSheet>
  );
}
