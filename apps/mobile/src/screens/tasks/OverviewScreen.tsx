import { STATUS_COLOURS, type AreaNode, type TaskStatus } from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Loading } from "../../components/EmptyState";
import { Pill } from "../../components/Pill";
import { SegmentedBar } from "../../components/ProgressBar";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { emptyTally, type Tally } from "../../db/taskCounts";
import { useAreaFolds } from "../../hooks/useAreaFolds";
import { useChecklistTicks } from "../../hooks/useChecklistTicks";
import { useShowTasks, useTaskCounts } from "../../hooks/useTaskQuery";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { colours, layout, radius, sizes, space, tones } from "../../theme";

const FROM_DONE_TO_OPEN: TaskStatus[] = ["closed", "fixed", "rejected", "open"];

/** Drafts are nobody's work yet. */
function issued({ total, byStatus }: Tally): number {
  return total - byStatus.draft;
}

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const counts = useTaskCounts();
  const folds = useAreaFolds();
  const tickOf = useChecklistTicks();
  const showTasks = useShowTasks();

  function areaRow(node: AreaNode): ReactElement {
    const tally = counts?.within[node.area.id] ?? emptyTally();
    const { open, overdue, byStatus } = tally;
    const total = issued(tally);
    return (
      <Row
        title={node.area.name}
        depth={node.path.length - 1}
        trailing={tickOf(node.area.id)}
        onPress={() => showTasks({ areaId: node.area.id })}
        control={node.children.length > 0 && folds.toggle(node)}
      >
        {total > 0 && <StatusBar tally={tally} />}
        <Text variant="meta">
          {total === 0
            ? t("tasks.none")
            : dotted(
                t("tasks.overview.closedOf", { closed: byStatus.closed, total }),
                open > 0 && t("tasks.openCount", { count: open }),
                byStatus.fixed > 0 && t("tasks.overview.fixed", { count: byStatus.fixed }),
              )}
          {overdue > 0 && (
            <Text
              variant="pill"
              colour={colours.danger}
            >{` · ${t("tasks.overview.overdue", { count: overdue })}`}</Text>
          )}
        </Text>
      </Row>
    );
  }

  return (
    <Screen title={t("tasks.overview.title")} subtitle={project.name}>
      {counts ? (
        <FlashList
          data={folds.shown}
          keyExtractor={({ area }) => area.id}
          renderItem={({ item }) => areaRow(item)}
          ListHeaderComponent={<Summary tally={counts.all} />}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function StatusBar({ tally }: { tally: Tally }): ReactNode {
  const segments = FROM_DONE_TO_OPEN.map((status) => ({
    colour: STATUS_COLOURS[status].pin,
    fraction: tally.byStatus[status] / issued(tally),
  }));
  return <SegmentedBar segments={segments} />;
}

function Summary({ tally }: { tally: Tally }): ReactNode {
  const { t } = useTranslation();
  const showTasks = useShowTasks();
  return (
    <View style={[layout.padded, styles.summary]}>
      <View style={[layout.line, { minHeight: sizes.target }]}>
        <Text variant="title" style={layout.fill}>
          {t("tasks.overview.closedOf", { closed: tally.byStatus.closed, total: issued(tally) })}
        </Text>
        {tally.overdue > 0 && (
          <Tappable hitSlop={space.m} onPress={() => showTasks({ isOverdue: true })}>
            <Pill
              text={t("tasks.overview.overdue", { count: tally.overdue })}
              tone={tones.danger}
            />
          </Tappable>
        )}
      </View>
      <StatusBar tally={tally} />
      <View style={layout.line}>
        {FROM_DONE_TO_OPEN.map((status) => (
          <Tappable
            key={status}
            onPress={() => showTasks({ statuses: [status] })}
            style={[styles.tile, { backgroundColor: STATUS_COLOURS[status].fill }]}
          >
            <Text variant="title" colour={STATUS_COLOURS[status].text}>
              {tally.byStatus[status]}
            </Text>
            <Text variant="pill" colour={STATUS_COLOURS[status].text}>
              {t(`words.status.${status}`)}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: space.s,
    paddingTop: space.xs,
    marginBottom: space.m,
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
  tile: { flex: 1, padding: space.s + 2, borderRadius: radius.control },
});
