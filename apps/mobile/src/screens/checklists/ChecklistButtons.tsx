import { unansweredItems, type Checklist } from "@plumbmark/shared";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonLook } from "../../components/Button";
import { FormSheet } from "../../components/FormSheet";
import { Timeline, useTimeline } from "../../components/history/Timeline";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useEdit } from "../../hooks/useEdit";
import { useProject } from "../../providers/ProjectProvider";
import { spellOutAnswers } from "../../services/checklists/answerHistory";
import type { Answering } from "./useAnswering";

interface ChecklistButtonProps {
  checklist: Checklist;
  answering: Answering;
}

export function FinishButton({ checklist, answering }: ChecklistButtonProps): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const [isAsking, setAsking] = useState(false);
  const count = unansweredItems(checklist).length;

  async function finish(): Promise<void> {
    await answering.saveNotes();
    await edit((editor) => editor.move("checklist", checklist, "done"));
    setAsking(false);
  }

  return (
    <>
      <Button
        label={
          count > 0 ? t("checklists.finish.unanswered", { count }) : t("checklists.finish.label")
        }
        isDisabled={count > 0}
        onPress={() => setAsking(true)}
        grows
      />
      {isAsking && (
        <FormSheet
          title={t("checklists.finish.title")}
          submitLabel={t("checklists.finish.confirm")}
          onSubmit={finish}
          onClose={() => setAsking(false)}
          hasChanges={false}
        >
          <Text>{t("checklists.finish.text")}</Text>
        </FormSheet>
      )}
    </>
  );
}

export function ReportButton({
  checklist,
  answering,
  look,
}: ChecklistButtonProps & { look: ButtonLook }): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  const report = useAction(async () => {
    await answering.saveNotes();
    router.push(`${home}/reports/checklists/${checklist.id}`);
  });
  return (
    <Button
      icon={FileText}
      label={t("checklists.makeReport")}
      look={look}
      onPress={report.run}
      grows
    />
  );
}

export function HistoryButton({ checklist }: { checklist: Checklist }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={RotateCcwClock}
        label={t("history.title")}
        look="outline"
        onPress={() => setOpen(true)}
        grows
      />
      {isOpen && <HistorySheet checklist={checklist} onClose={() => setOpen(false)} />}
    </>
  );
}

function HistorySheet({
  checklist,
  onClose,
}: {
  checklist: Checklist;
  onClose: () => void;
}): ReactNode {
  const events = useTimeline(checklist.id);
  return (
    <Sheet title={checklist.name} onClose={onClose}>
      <Timeline events={spellOutAnswers(checklist, events)} />
    </Sheet>
  );
}
