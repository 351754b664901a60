import { canComment, type Task } from "@plumbmark/shared";
import Camera from "lucide-react-native/icons/camera";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { TextField } from "../../../components/fields/TextField";
import { IconButton } from "../../../components/IconButton";
import { useAction } from "../../../hooks/useAction";
import { useEdit } from "../../../hooks/useEdit";
import { usePhotoCapture } from "../../../hooks/usePhotoCapture";
import { useRemembered } from "../../../hooks/useRemembered";
import { useProject } from "../../../providers/ProjectProvider";
import { layout, space } from "../../../theme";

const textSchema = z.string();

/** Adds a comment or a photo. A half-typed comment is still there when the person comes back. */
export function CommentBox({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { project, access, mayRecord } = useProject();
  const edit = useEdit();
  const [typed, setTyped] = useRemembered({ key: `comment/${task.id}`, schema: textSchema });
  const text = typed ?? "";
  const showsFix = !mayRecord && task.status === "fixed";
  const capture = usePhotoCapture({
    projectId: project.id,
    parent: { parentType: "task", parentId: task.id, showsFix },
  });

  const send = useAction(async () => {
    await edit((editor) => editor.create("comment", { taskId: task.id, text }));
    setTyped("");
  });

  if (project.archived || !canComment(access, task)) return null;
  return (
    <View style={styles.box}>
      <View style={layout.fill}>
        <TextField label={t("tasks.addComment")} value={text} onChangeText={setTyped} multiline />
      </View>
      {text.trim() === "" ? (
        <IconButton
          icon={Camera}
          label={t("tasks.addPhoto")}
          look="boxed"
          onPress={capture.takePhoto}
        />
      ) : (
        <IconButton
          icon={Send}
          label={t("tasks.sendComment")}
          look="boxed"
          isActive
          onPress={send.run}
        />
      )}
      {capture.prompt}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "flex-end", gap: space.s },
});
