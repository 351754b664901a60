import { seesWholeSite } from "@plumbmark/shared";
import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Funnel from "lucide-react-native/icons/funnel";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { ChecklistList, useChecklists } from "../../components/ChecklistList";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState, Loading } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { SearchBar } from "../../components/SearchBar";
import { Strip } from "../../components/Strip";
import { TaskList } from "../../components/tasks/TaskList";
import { isFiltering, NO_FILTER, taskFilterMemo } from "../../db/taskFilter";
import { listTaskIds } from "../../db/tasks";
import { useAction } from "../../hooks/useAction";
import { useRemembered } from "../../hooks/useRemembered";
import { useReportOnTasks } from "../../hooks/useReportOnTasks";
import { useTaskQuery } from "../../hooks/useTaskQuery";
import { useProject } from "../../providers/ProjectProvider";
import { colours, space, tones } from "../../theme";

const SOURCES = ["picked", "filter", "checklist"] as const;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { project, access, home } = useProject();
  const [source, setSource] = useState<(typeof SOURCES)[number]>("picked");
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const [checklistId, setChecklistId] = useState<string | null>(null);
  const [remembered, setFilter] = useRemembered(taskFilterMemo(project.id, "list"));
  const filter = remembered ?? NO_FILTER;
  const filteredIds = useTaskQuery(["taskIds", filter], (db, scope) =>
    listTaskIds(db, scope, filter),
  );
  const reportOnTasks = useAction(useReportOnTasks());
  const taskIds = source === "filter" ? (filteredIds ?? []) : pickedIds;

  function buildButton(label: string, isPossible: boolean, build: () => void): ReactNode {
    return (
      <Button
        label={isPossible ? label : t(`reports.whyOff.${source}`)}
        isDisabled={!isPossible}
        onPress={build}
        grows
      />
    );
  }

  const footer =
    source === "checklist"
      ? buildButton(t("reports.buildChecklist"), checklistId !== null, () =>
          router.push(`${home}/reports/checklists/${checklistId}`),
        )
      : buildButton(t("reports.buildTasks", { count: taskIds.length }), taskIds.length > 0, () =>
          reportOnTasks.run(taskIds),
        );

  return (
    <Screen title={t("reports.title")} footer={footer}>
      <View style={styles.sources}>
        <ChipRow>
          {SOURCES.filter((offered) => offered !== "checklist" || seesWholeSite(access)).map(
            (offered) => (
              <Chip
                key={offered}
                label={t(`reports.source.${offered}`)}
                isChosen={offered === source}
                onPress={() => setSource(offered)}
              />
            ),
          )}
        </ChipRow>
      </View>
      {source === "picked" && <TaskPicker pickedIds={pickedIds} onChange={setPickedIds} />}
      {source === "filter" && (
        <>
          <Strip
            icon={Funnel}
            text={t(isFiltering(filter) ? "reports.hasFilter" : "reports.noFilter")}
            tone={tones.info}
          />
          <TaskList
            filter={filter}
            selection={null}
            onSelect={(ids) => {
              setPickedIds(ids);
              setSource("picked");
            }}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        </>
      )}
      {source === "checklist" && (
        <ChecklistPicker chosenId={checklistId} onChoose={setChecklistId} />
      )}
    </Screen>
  );
}

function TaskPicker({
  pickedIds,
  onChange,
}: {
  pickedIds: string[];
  onChange: (ids: string[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const filter = { ...NO_FILTER, search: useDeferredValue(search) };
  return (
    <>
      <SearchBar label={t("tasks.search")} value={search} onChange={setSearch} />
      <TaskList
        filter={filter}
        selection={pickedIds}
        onSelect={onChange}
        onClearFilter={() => setSearch("")}
      />
    </>
  );
}

function ChecklistPicker({
  chosenId,
  onChoose,
}: {
  chosenId: string | null;
  onChoose: (id: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const checklists = useChecklists();
  if (!checklists) return <Loading />;
  if (checklists.length === 0)
    return <EmptyState icon={ClipboardCheck} text={t("checklists.empty")} />;
  return <ChecklistList checklists={checklists} chosenId={chosenId} onPress={onChoose} />;
}

const styles = StyleSheet.create({
  sources: {
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
});
