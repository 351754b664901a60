import { formatAreaPath } from "@plumbmark/shared";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { toggled } from "../Chip";
import { EmptyState, Loading } from "../EmptyState";
import { PLAIN_LIST } from "../plainList";
import { SectionHeading } from "../SectionHeading";
import { TaskRow } from "./TaskRow";
import { isFiltering, type TaskFilter } from "../../db/taskFilter";
import { useTaskQuery } from "../../hooks/useTaskQuery";
import { useProject } from "../../providers/ProjectProvider";
import { colours } from "../../theme";
import { listEntries, type Heading, type ListEntry } from "./listEntries";

const FIRST_PAGE = 40;

interface TaskListProps {
  filter: TaskFilter;
  /** Null unless tasks are being selected. */
  selection: string[] | null;
  onSelect: (ids: string[]) => void;
  onClearFilter: () => void;
}

export function TaskList({ filter, selection, onSelect, onClearFilter }: TaskListProps): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  const list = useRef<FlashListRef<ListEntry>>(null);
  const filterKey = JSON.stringify(filter);
  const [scrolled, setScrolled] = useState({ filterKey, limit: FIRST_PAGE });
  const limit = scrolled.filterKey === filterKey ? scrolled.limit : FIRST_PAGE;
  const entries = useTaskQuery(["taskList", filter, limit], (db, scope) =>
    listEntries(db, scope, filter, limit),
  );

  useEffect(() => list.current?.scrollToTop(), [filterKey]);

  function heading({ path, count }: Heading): ReactNode {
    return (
      <SectionHeading
        title={formatAreaPath(path) || t("tasks.noArea")}
        note={count ? t("tasks.count", { count }) : undefined}
      />
    );
  }

  function row({ task, photo }: ListEntry): ReactNode {
    if (!selection) {
      return (
        <TaskRow
          task={task}
          photo={photo}
          onPress={() => router.push(`${home}/tasks/${task.id}`)}
          onLongPress={() => onSelect([task.id])}
        />
      );
    }
    const isSelected = selection.includes(task.id);
    const Box = isSelected ? SquareCheck : Square;
    return (
      <TaskRow
        task={task}
        leading={<Box color={colours.primary} />}
        isSelected={isSelected}
        onPress={() => onSelect(toggled(selection, task.id))}
      />
    );
  }

  if (!entries) return <Loading />;
  if (entries.length === 0) {
    return (
      <EmptyState icon={MapPin} text={t("tasks.empty")}>
        {isFiltering(filter) && (
          <Button label={t("tasks.filter.clear")} look="secondary" onPress={onClearFilter} />
        )}
      </EmptyState>
    );
  }
  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={({ task }) => task.id}
      renderItem={({ item }) => (
        <>
          {item.heading && heading(item.heading)}
          {row(item)}
        </>
      )}
      onEndReached={() => entries.length === limit && setScrolled({ filterKey, limit: limit * 2 })}
      {...PLAIN_LIST}
    />
  );
}
