import type { Drawing, Task } from "@plumbmark/shared";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { areaChoices } from "../../../components/fields/ProjectFields";
import { Strip } from "../../../components/Strip";
import { useAction } from "../../../hooks/useAction";
import { editTask } from "../../../hooks/useTaskEditor";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { isShownOn } from "../../../services/sheets";
import { dotted } from "../../../services/wording";
import { layout, tones } from "../../../theme";

interface RecordingBarProps {
  drawing: Drawing;
  areaId: string;
  onChoose: (areaId: string) => void;
  children: ReactNode;
}

/** Flats share a floor plan, so the viewer shows which of them new tasks go to. */
export function RecordingBar({
  drawing,
  areaId,
  onChoose,
  children,
}: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const { areaTree } = useProject();
  const choices = areaChoices(areaTree).filter(({ value }) => isShownOn(drawing, areaTree, value));

  return (
    <View style={[layout.line, styles.bar]}>
      <View style={layout.shrink}>
        <ChoiceField
          label={t("viewer.areaOfNewTasks")}
          choices={choices}
          value={areaId}
          onChange={onChoose}
        />
      </View>
      {children}
    </View>
  );
}

/** Where the task just saved went, so that a wrong flat or company is caught on the spot. */
export function SavedNote({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { areaName, companyName } = useProject();
  const edit = useAction(() => editTask(account, task));
  const isDraft = task.status === "draft";
  const text = dotted(
    isDraft && t("words.status.draft"),
    areaName(task.areaId),
    companyName(task.responsibleCompanyId),
    t("general.edit"),
  );
  return (
    <Strip
      icon={CircleCheck}
      text={text}
      tone={isDraft ? tones.warning : tones.success}
      onPress={edit.run}
      isBoxed
    />
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "space-between", pointerEvents: "box-none" },
});
