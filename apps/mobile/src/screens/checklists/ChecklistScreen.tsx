import {
  entityRow,
  formatAreaPath,
  type Checklist,
  type ChecklistResult,
  type Task,
} from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AbsentScreen } from "../../components/AbsentScreen";
import { DeleteButton } from "../../components/DeleteButton";
import { Screen } from "../../components/Screen";
import { listRaisedTasks } from "../../db/checklists";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { usePhotosOf } from "../../hooks/usePhotos";
import { useVisibleRoot } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";
import { findingsOf, type Finding } from "../../services/checklists/findings";
import { layout } from "../../theme";
import { FinishButton, HistoryButton, ReportButton } from "./ChecklistButtons";
import { ItemRow } from "./ItemRow";
import { Progress } from "./Progress";
import { TaskOffer } from "./TaskOffer";
import { useAnswering } from "./useAnswering";

export function ChecklistScreen({ checklistId }: { checklistId: string }): ReactNode {
  const { t } = useTranslation();
  const viewpoint = useProject();
  const checklist = useVisibleRoot("checklist", checklistId);
  const tasks = useLocalQuery(["raisedTasks", checklistId], (db) =>
    listRaisedTasks(db, viewpoint, checklistId),
  );
  const title = t("words.entity.checklist");
  if (!checklist) return <AbsentScreen title={title} row={checklist} />;
  if (!tasks) return <AbsentScreen title={title} row={tasks} />;
  return <ChecklistPage checklist={checklist} tasks={tasks} />;
}

function ChecklistPage({ checklist, tasks }: { checklist: Checklist; tasks: Task[] }): ReactNode {
  const { areaTree, mayRecord } = useProject();
  const photos = usePhotosOf(checklist.id);
  const answering = useAnswering(checklist.id);
  // Leaving waits for a note to be saved, so that a failure still has the text on screen.
  const beforeLeaving = answering.state === "waiting" ? answering.saveNotes : undefined;
  const guard = useLeaveGuard(answering.state === "failed", beforeLeaving);
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const isEditable = mayRecord && checklist.status === "inProgress";
  const findings = findingsOf(checklist, photos, tasks).map((finding) => ({
    ...finding,
    note: answering.typedNotes[finding.id] ?? finding.note,
  }));

  function answer(itemId: string, result: ChecklistResult): void {
    setDeclinedIds(declinedIds.filter((id) => id !== itemId));
    answering.answer(itemId, result);
  }

  function item(finding: Finding): ReactElement {
    const lacksTask = finding.result === "notOk" && finding.tasks.length === 0;
    return (
      // Without the key, the list would hand a note that is being typed on to another item.
      <ItemRow
        key={finding.id}
        finding={finding}
        answering={answering}
        isEditable={isEditable}
        onAnswer={(result) => answer(finding.id, result)}
      >
        {mayRecord && lacksTask && !declinedIds.includes(finding.id) && (
          <TaskOffer
            checklist={checklist}
            finding={finding}
            onDecline={() => setDeclinedIds([...declinedIds, finding.id])}
          />
        )}
      </ItemRow>
    );
  }

  return (
    <Screen
      title={checklist.name}
      subtitle={formatAreaPath(areaTree.get(checklist.areaId)?.path ?? [])}
      actions={<DeleteButton subject={entityRow("checklist", checklist)} />}
      footer={
        isEditable ? (
          <FinishButton checklist={checklist} answering={answering} />
        ) : (
          <ReportButton checklist={checklist} answering={answering} look="primary" />
        )
      }
    >
      <Progress checklist={checklist} saving={isEditable ? answering.state : null} />
      <FlashList
        data={findings}
        keyExtractor={({ id }) => id}
        renderItem={(row) => item(row.item)}
        ListFooterComponent={
          <View style={[layout.line, layout.column, layout.padded]}>
            <HistoryButton checklist={checklist} />
            {isEditable && (
              <ReportButton checklist={checklist} answering={answering} look="outline" />
            )}
          </View>
        }
        keyboardShouldPersistTaps="handled"
      />
      {guard.question}
    </Screen>
  );
}
