import { max } from "drizzle-orm";
import { useTranslation } from "react-i18next";
import { pulls } from "../db/schema";
import { useAccount } from "../providers/AccountProvider";
import { dotted, timeAgo } from "../services/wording";
import { useLocalQuery } from "./useLocalQuery";
import { useNow } from "./useNow";
import { useSignal } from "./useSignal";

/** "Online · last sync 2 minutes ago" */
export function useSyncSummary(): string {
  const { t } = useTranslation();
  const now = useNow();
  const { problem } = useSignal(useAccount().sync.status);
  const [last] =
    useLocalQuery(
      ["lastSync"],
      async (db) => db.select({ at: max(pulls.completedAt) }).from(pulls),
      { topic: "pulls" },
    ) ?? [];
  return dotted(
    problem ? t(`sync.problem.${problem}`) : t("sync.online"),
    last?.at && t("sync.lastSync", { when: timeAgo(last.at, now) }),
  );
}
