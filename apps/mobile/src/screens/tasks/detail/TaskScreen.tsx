import { formatAreaPath, formatTaskNumber, type Task } from "@plumbmark/shared";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AbsentScreen } from "../../../components/AbsentScreen";
import { Card } from "../../../components/Card";
import { DeleteButton } from "../../../components/DeleteButton";
import { ErrorStrip } from "../../../components/ErrorStrip";
import { Timeline, useTimeline } from "../../../components/history/Timeline";
import { IconButton } from "../../../components/IconButton";
import { Page } from "../../../components/Page";
import { StatusPill } from "../../../components/Pill";
import { Screen } from "../../../components/Screen";
import { StatusButtons, useAllowedMoves } from "../../../components/tasks/StatusButtons";
import { Text } from "../../../components/Text";
import { useAction } from "../../../hooks/useAction";
import { useVisibleRoot } from "../../../hooks/useRows";
import { editTask } from "../../../hooks/useTaskEditor";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { noteOfLastMove } from "../../../services/history/timeline";
import { colours, layout } from "../../../theme";
import { CommentBox } from "./CommentBox";
import { TaskFacts } from "./TaskFacts";
import { TaskPhotos } from "./TaskPhotos";
import { WhoseTurn } from "./WhoseTurn";

export function TaskScreen({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const task = useVisibleRoot("task", taskId);
  return task ? (
    <TaskPage task={task} />
  ) : (
    <AbsentScreen title={t("words.entity.task")} row={task} />
  );
}

function TaskPage({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { areaTree, mayRecord } = useProject();
  const moves = useAllowedMoves(task);
  const events = useTimeline(task.id);
  const rejection = task.status === "rejected" && noteOfLastMove(events);
  const openEditor = useAction(() => editTask(account, task));
  const actions = (
    <>
      {mayRecord && (
        <IconButton
          icon={Pencil}
          label={t("editor.editTitle")}
          look="header"
          onPress={openEditor.run}
        />
      )}
      <DeleteButton subject={{ entity: "task", row: task }} />
    </>
  );

  return (
    <Screen
      title={`${t(`words.type.${task.type}`)} ${formatTaskNumber(task.number)}`}
      subtitle={formatAreaPath(areaTree.get(task.areaId ?? "")?.path ?? [])}
      actions={actions}
      footer={moves.length > 0 && <StatusButtons task={task} />}
    >
      <Page holds="cards">
        <Card>
          <ErrorStrip
            message={rejection ? t("tasks.rejectedBecause", { reason: rejection }) : null}
          />
          <View style={layout.line}>
            <Text variant="title" selectable style={layout.fill}>
              {task.title}
            </Text>
            <StatusPill status={task.status} />
          </View>
          {task.description !== "" && task.description !== task.title && (
            <Text colour={colours.secondaryText} selectable>
              {task.description}
            </Text>
          )}
          <WhoseTurn task={task} />
          <TaskPhotos task={task} />
        </Card>
        <TaskFacts task={task} />
        <Timeline events={events}>
          <CommentBox task={task} />
        </Timeline>
      </Page>
    </Screen>
  );
}
