import type { DailyLog } from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentScreen } from "../../components/AbsentScreen";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Pill } from "../../components/Pill";
import { PLAIN_LIST } from "../../components/plainList";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { SectionHeading } from "../../components/SectionHeading";
import { Text } from "../../components/Text";
import { useRemembered } from "../../hooks/useRemembered";
import { useMemberNames } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";
import { headcount, logFormMemo } from "../../services/dailyLogs/logForm";
import { dotted } from "../../services/wording";
import { tones } from "../../theme";
import { formatMonth, formatWeekday } from "./logDates";
import { useLogs } from "./useLogs";

export function DailyLogsScreen(): ReactNode {
  const { t } = useTranslation();
  const { project, home, mayRecord } = useProject();
  const logs = useLogs();
  const nameOf = useMemberNames(logs?.map(({ createdBy }) => createdBy) ?? []);
  const [unsaved] = useRemembered(logFormMemo(project.id));
  if (!logs) return <AbsentScreen title={t("dailyLogs.title")} row={logs} />;

  const newButton = mayRecord && (
    <Button
      icon={unsaved ? NotebookPen : Plus}
      label={t(unsaved ? "dailyLogs.continueNew" : "dailyLogs.new")}
      onPress={() => router.push(`${home}/logs/new`)}
      grows
    />
  );

  function row(log: DailyLog): ReactNode {
    const isDraft = log.status === "draft";
    const people =
      log.workforce.length > 0 && t("dailyLogs.people", { count: headcount(log.workforce) });
    return (
      <Row
        icon={isDraft ? NotebookPen : NotebookText}
        title={formatWeekday(log.date)}
        subtitle={dotted(nameOf(log.createdBy), people, log.weather)}
        trailing={
          <Pill
            text={t(`dailyLogs.status.${log.status}`)}
            tone={isDraft ? tones.neutral : tones.success}
          />
        }
        hasChevron={false}
        onPress={() => router.push(`${home}/logs/${log.id}`)}
      >
        {log.workDone !== "" && (
          <Text variant="meta" numberOfLines={1}>
            {log.workDone}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <Screen title={t("dailyLogs.title")} footer={newButton}>
      {logs.length === 0 ? (
        <EmptyState icon={NotebookPen} text={t("dailyLogs.empty")} />
      ) : (
        <FlashList
          data={logs}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <>
              <MonthHeading log={item} previous={logs[index - 1]} />
              {row(item)}
            </>
          )}
          {...PLAIN_LIST}
        />
      )}
    </Screen>
  );
}

function MonthHeading({
  log,
  previous,
}: {
  log: DailyLog;
  previous: DailyLog | undefined;
}): ReactNode {
  const month = formatMonth(log.date);
  return previous && formatMonth(previous.date) === month ? null : <SectionHeading title={month} />;
}
