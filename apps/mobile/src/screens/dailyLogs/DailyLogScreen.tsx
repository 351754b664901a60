import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentScreen } from "../../components/AbsentScreen";
import { useVisibleRoot } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";
import { formOfDraft, newLogForm } from "../../services/dailyLogs/logForm";
import { LogEditor } from "./LogEditor";
import { LogRecord } from "./LogRecord";
import { useLogs } from "./useLogs";

export function NewLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, companies } = useProject();
  const logs = useLogs();
  if (!logs) return <AbsentScreen title={t("dailyLogs.new")} row={logs} />;
  return <LogEditor untouched={newLogForm(today, logs[0], companies)} />;
}

export function DailyLogScreen({ logId }: { logId: string }): ReactNode {
  const { t } = useTranslation();
  const { mayRecord } = useProject();
  const log = useVisibleRoot("dailyLog", logId);
  if (!log) return <AbsentScreen title={t("words.entity.dailyLog")} row={log} />;
  if (mayRecord && log.status === "draft") return <LogEditor untouched={formOfDraft(log)} />;
  return <LogRecord log={log} />;
}
