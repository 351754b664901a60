import { canSee, entityRow, type DailyLog } from "@plumbmark/shared";
import { compareDesc } from "date-fns";
import { getRows } from "../../db/rows";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useRows } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";

/** The logs that this person sees today, the latest date first. */
export function useLogs(): DailyLog[] | undefined {
  const { access } = useProject();
  return useRows("dailyLog")
    ?.filter((log) => canSee(access, entityRow("dailyLog", log)))
    .sort((a, b) => compareDesc(a.date, b.date) || compareDesc(a.createdAt, b.createdAt));
}

/** A log goes on naming a company that has since been deleted. */
export function useCrewNames(workforce: DailyLog["workforce"]): (companyId: string) => string {
  const ids = workforce.map(({ companyId }) => companyId);
  const companies = useLocalQuery(["companies", ids], (db) => getRows(db, "company", ids), {
    keepsPrevious: true,
  });
  return (companyId) => companies?.find(({ id }) => id === companyId)?.name ?? "";
}
