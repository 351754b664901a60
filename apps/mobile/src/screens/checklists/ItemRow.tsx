import {
  field,
  formatTaskNumber,
  STATUS_COLOURS,
  type ChecklistResult,
  type Task,
} from "@plumbmark/shared";
import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TextField } from "../../components/fields/TextField";
import { IconButton } from "../../components/IconButton";
import { PhotoGrid } from "../../components/photos/PhotoGrid";
import { Strip } from "../../components/Strip";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { usePhotoCapture } from "../../hooks/usePhotoCapture";
import { useProject } from "../../providers/ProjectProvider";
import type { Finding } from "../../services/checklists/findings";
import { dotted } from "../../services/wording";
import { layout, sizes, space } from "../../theme";
import { Band } from "./Band";
import { ResultSwitch } from "./ResultSwitch";
import type { Answering } from "./useAnswering";

interface ItemRowProps {
  finding: Finding;
  answering: Answering;
  isEditable: boolean;
  onAnswer: (result: ChecklistResult) => void;
  children: ReactNode;
}

export function ItemRow({
  finding,
  answering,
  isEditable,
  onAnswer,
  children,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const { id, number, text, note, photos } = finding;
  const [isNoteWanted, setNoteWanted] = useState(false);
  const capture = usePhotoCapture({
    projectId: project.id,
    parent: { parentType: "checklistItem", parentId: id },
  });
  const saveNotes = useAction(answering.saveNotes);
  const hasNoteField =
    isNoteWanted || note !== "" || id in answering.typedNotes || finding.result === "notOk";

  function takePhoto(): void {
    // Android may kill the app while the camera is open.
    saveNotes.run();
    capture.takePhoto();
  }

  return (
    <Band>
      <Text variant="row">{t("checklists.numbered", { number, text })}</Text>
      <View style={styles.controls}>
        <ResultSwitch finding={finding} isDisabled={!isEditable} onAnswer={onAnswer} />
        {isEditable && (
          <>
            <IconButton
              icon={MessageSquareText}
              label={t("checklists.addNote", { number })}
              onPress={() => setNoteWanted(true)}
            />
            <IconButton
              icon={Camera}
              label={t("checklists.takePhoto", { number })}
              onPress={takePhoto}
            />
          </>
        )}
      </View>
      {isEditable && hasNoteField && (
        <View style={styles.controls}>
          <View style={layout.fill}>
            <TextField
              // A field that is there already takes the focus only by being mounted anew.
              key={String(isNoteWanted)}
              autoFocus={isNoteWanted}
              label={t("words.field.note")}
              aria-label={t("checklists.noteOn", { number })}
              value={note}
              onChangeText={(typed) => answering.typeNote(id, typed)}
              onBlur={() => saveNotes.run()}
              error={field.longText.safeParse(note).error?.issues[0]?.message}
              multiline
            />
          </View>
          <IconButton
            icon={Images}
            label={t("checklists.pickPhotos", { number })}
            onPress={capture.pickPhotos}
          />
        </View>
      )}
      {!isEditable && note !== "" && <Text selectable>{note}</Text>}
      <PhotoGrid photos={photos} width={sizes.thumbnail} />
      {finding.tasks.map((task) => (
        <RaisedTask key={task.id} task={task} />
      ))}
      {children}
      {capture.prompt}
    </Band>
  );
}

function RaisedTask({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { home, companyName } = useProject();
  const number = `${t("words.entity.task")} ${formatTaskNumber(task.number)}`;
  return (
    <Strip
      icon={MapPin}
      text={dotted(
        number,
        t(`words.status.${task.status}`),
        companyName(task.responsibleCompanyId),
      )}
      tone={STATUS_COLOURS[task.status]}
      onPress={() => router.push(`${home}/tasks/${task.id}`)}
      isBoxed
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
