import {
  formatDay,
  reviewDueDate,
  seesWholeSite,
  type CalendarDay,
  type ReviewType,
} from "@plumbmark/shared";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import FileText from "lucide-react-native/icons/file-text";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Pill";
import { Text } from "../../components/Text";
import { NO_FILTER } from "../../db/taskFilter";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useTaskCounts } from "../../hooks/useTaskQuery";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { tones } from "../../theme";
import { LinkRow } from "./LinkRow";
import { summariseLogs } from "./logSummary";

export function DailyLogsRow(): ReactNode {
  const { t } = useTranslation();
  const { project, today } = useProject();
  const summary = useLocalQuery(["logSummary", project.id], (db) => summariseLogs(db, project.id));
  const { lastSubmitted, drafts = 0 } = summary ?? {};
  const last = lastSubmitted
    ? t("more.logs.last", { day: formatDay(lastSubmitted, today) })
    : t("more.logs.none");
  return (
    <LinkRow
      to="logs"
      icon={NotebookPen}
      title={t("more.logs.title")}
      subtitle={summary && last}
      trailing={
        drafts > 0 && <Pill text={t("more.logs.drafts", { count: drafts })} tone={tones.neutral} />
      }
    />
  );
}

export function ReportsRow(): ReactNode {
  const { t } = useTranslation();
  const { access } = useProject();
  return (
    <LinkRow
      to="reports"
      icon={FileText}
      title={t("more.reports.title")}
      subtitle={t(seesWholeSite(access) ? "more.reports.hint" : "more.reports.hintForContractor")}
    />
  );
}

export function ReviewsRow(): ReactNode {
  const { t } = useTranslation();
  const { handoverDate } = useProject().project;
  return (
    <LinkRow
      to="reviews"
      icon={CalendarCheck}
      title={t("more.reviews.title")}
      subtitle={handoverDate ? undefined : t("more.reviews.needsHandover")}
    >
      {handoverDate !== null && (
        <>
          <ReviewLine type="review1y" handoverDate={handoverDate} />
          <ReviewLine type="review5y" handoverDate={handoverDate} />
        </>
      )}
    </LinkRow>
  );
}

function ReviewLine({
  type,
  handoverDate,
}: {
  type: ReviewType;
  handoverDate: CalendarDay;
}): ReactNode {
  const { t } = useTranslation();
  const counts = useTaskCounts({ ...NO_FILTER, types: [type] });
  const day = formatDay(reviewDueDate(type, handoverDate));
  return (
    <Text variant="meta">
      {dotted(
        t(`more.reviews.${type}`, { day }),
        counts && t("more.reviews.tasks", { count: counts.all.total }),
      )}
    </Text>
  );
}
