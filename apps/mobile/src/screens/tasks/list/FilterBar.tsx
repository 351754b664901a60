import ListFilter from "lucide-react-native/icons/list-filter";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "../../../components/Chip";
import { SearchField } from "../../../components/fields/SearchField";
import { IconButton } from "../../../components/IconButton";
import { FilterSheet, StatusChips } from "../../../components/tasks/FilterSheet";
import { isFiltering, type TaskFilter } from "../../../db/taskFilter";
import { useProject } from "../../../providers/ProjectProvider";
import { colours, layout, space, tones } from "../../../theme";
import { ActiveFilterChips } from "./ActiveFilterChips";

export function FilterBar({
  filter,
  onChange,
}: {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { access } = useProject();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { isWaitingForMe, isOverdue } = filter;

  return (
    <View style={styles.bar}>
      <View style={[layout.line, styles.search]}>
        <SearchField
          label={t("tasks.search")}
          value={filter.search}
          onChange={(search) => onChange({ ...filter, search })}
        />
        <IconButton
          icon={ListFilter}
          label={t("tasks.filter.title")}
          look="boxed"
          isActive={isFiltering({ ...filter, search: "" })}
          onPress={() => setSheetOpen(true)}
        />
      </View>
      <ChipRow>
        <ActiveFilterChips filter={filter} onChange={onChange} />
        {access.grants.some(({ role }) => role !== "viewer") && (
          <Chip
            label={t("tasks.filter.waitingForMe")}
            isChosen={isWaitingForMe}
            onPress={() => onChange({ ...filter, isWaitingForMe: !isWaitingForMe })}
          />
        )}
        <Chip
          label={t("tasks.filter.overdue")}
          tone={tones.danger}
          isChosen={isOverdue}
          onPress={() => onChange({ ...filter, isOverdue: !isOverdue })}
        />
        <StatusChips filter={filter} onChange={onChange} />
      </ChipRow>
      {isSheetOpen && (
        <FilterSheet
          filter={filter}
          onChange={onChange}
          onClose={() => setSheetOpen(false)}
          hasPlaces
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.s,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
  search: { paddingHorizontal: space.gutter },
});
