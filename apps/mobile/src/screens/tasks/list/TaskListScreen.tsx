import { router } from "expo-router";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { TabScreen } from "../../../components/TabScreen";
import { TaskList } from "../../../components/tasks/TaskList";
import { NO_FILTER, taskFilterMemo } from "../../../db/taskFilter";
import { useAction } from "../../../hooks/useAction";
import { useRemembered } from "../../../hooks/useRemembered";
import { useNewTask } from "../../../hooks/useTaskEditor";
import { useProject } from "../../../providers/ProjectProvider";
import { FilterBar } from "./FilterBar";
import { SelectionBar } from "./SelectionBar";

export function TaskListScreen(): ReactNode {
  const { t } = useTranslation();
  const { project, home, mayRecord } = useProject();
  const [remembered, setFilter] = useRemembered(taskFilterMemo(project.id, "list"));
  const filter = remembered ?? NO_FILTER;
  const [selection, setSelection] = useState<string[] | null>(null);
  const newTask = useAction(useNewTask());

  const actions = (
    <>
      <IconButton
        icon={ChartNoAxesColumn}
        label={t("tasks.overview.title")}
        look="header"
        onPress={() => router.push(`${home}/overview`)}
      />
      <IconButton
        icon={ListChecks}
        label={t("tasks.select.start")}
        look="header"
        isActive={selection !== null}
        onPress={() => setSelection(selection ? null : [])}
      />
      {mayRecord && (
        <IconButton
          icon={Plus}
          label={t("editor.newTitle")}
          look="header"
          onPress={() => newTask.run({})}
        />
      )}
    </>
  );

  return (
    <TabScreen
      actions={actions}
      footer={
        selection && <SelectionBar filter={filter} selection={selection} onChange={setSelection} />
      }
    >
      <FilterBar filter={filter} onChange={setFilter} />
      {remembered === undefined ? (
        <Loading />
      ) : (
        <TaskList
          filter={filter}
          selection={selection}
          onSelect={setSelection}
          onClearFilter={() => setFilter(NO_FILTER)}
        />
      )}
    </TabScreen>
  );
}
