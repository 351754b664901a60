import {
  formatDay,
  isReview,
  reviewDueDate,
  TASK_TYPES,
  type CalendarDay,
  type ReviewType,
} from "@plumbmark/shared";
import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { IconTile } from "../../components/IconTile";
import { Page } from "../../components/Page";
import { OpenCountPill } from "../../components/Pill";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { Tally } from "../../db/taskCounts";
import { NO_FILTER } from "../../db/taskFilter";
import { useAction } from "../../hooks/useAction";
import { useNewTask } from "../../hooks/useTaskEditor";
import { useShowTasks, useTaskCounts } from "../../hooks/useTaskQuery";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { colours, layout, space } from "../../theme";

export function ReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { project, maySetUp, home } = useProject();
  const { handoverDate } = project;

  if (handoverDate === null) {
    return (
      <Screen title={t("reviews.title")}>
        <EmptyState icon={CalendarCheck} text={t("reviews.needsHandover")}>
          {maySetUp && (
            <Button
              label={t("reviews.setHandover")}
              onPress={() => router.push(`${home}/details`)}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("reviews.title")}
      subtitle={t("reviews.handover", { day: formatDay(handoverDate) })}
    >
      <Page holds="cards">
        {TASK_TYPES.filter(isReview).map((type) => (
          <ReviewCard key={type} type={type} dueDate={reviewDueDate(type, handoverDate)} />
        ))}
      </Page>
    </Screen>
  );
}

function ReviewCard({ type, dueDate }: { type: ReviewType; dueDate: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const { mayRecord } = useProject();
  const tally = useTaskCounts({ ...NO_FILTER, types: [type] })?.all;
  const showTasks = useShowTasks();
  const openEditor = useNewTask();
  const newTask = useAction(() => openEditor({ type, dueDate }));

  return (
    <Card>
      <View style={[layout.line, { gap: space.m }]}>
        <IconTile icon={CalendarCheck} />
        <View style={layout.fill}>
          <Text role="heading" variant="row">
            {t(`words.type.${type}`)}
          </Text>
          <Text variant="meta">{t("tasks.dueOn", { day: formatDay(dueDate) })}</Text>
        </View>
        {tally && <OpenCountPill count={tally.open} />}
      </View>
      {tally && <Progress tally={tally} />}
      <View style={layout.line}>
        <Button
          label={t("reviews.showTasks")}
          look="outline"
          onPress={() => showTasks({ types: [type] })}
          grows
        />
        {mayRecord && (
          <Button
            label={t(`reviews.newTask.${type}`)}
            look="secondary"
            onPress={newTask.run}
            grows
          />
        )}
      </View>
    </Card>
  );
}

function Progress({ tally: { total, byStatus, overdue } }: { tally: Tally }): ReactNode {
  const { t } = useTranslation();
  if (total === 0) return <Text colour={colours.secondaryText}>{t("tasks.none")}</Text>;
  return (
    <View>
      <ProgressBar fraction={byStatus.closed / total} />
      <Text variant="meta">
        {dotted(
          t("tasks.overview.closedOf", { closed: byStatus.closed, total }),
          byStatus.fixed > 0 && t("tasks.overview.fixed", { count: byStatus.fixed }),
          overdue > 0 && t("tasks.overview.overdue", { count: overdue }),
        )}
      </Text>
    </View>
  );
}
