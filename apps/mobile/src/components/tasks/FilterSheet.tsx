import { STATUS_COLOURS, TASK_TYPES, type TaskStatus } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NO_FILTER, type TaskFilter } from "../../db/taskFilter";
import { useProject } from "../../providers/ProjectProvider";
import { layout } from "../../theme";
import { Button } from "../Button";
import { Chip, toggled } from "../Chip";
import { ChoiceField } from "../fields/ChoiceField";
import { DueDateField } from "../fields/DateField";
import { AreaField, areaChoices, ResponsibleFields } from "../fields/ProjectFields";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

const STATUSES_BY_INTEREST: TaskStatus[] = ["open", "fixed", "rejected", "closed", "draft"];

export interface FilterProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export function StatusChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return STATUSES_BY_INTEREST.map((status) => (
    <Chip
      key={status}
      label={t(`words.status.${status}`)}
      tone={STATUS_COLOURS[status]}
      isChosen={filter.statuses.includes(status)}
      onPress={() => onChange({ ...filter, statuses: toggled(filter.statuses, status) })}
    />
  ));
}

interface FilterSheetProps extends FilterProps {
  onClose: () => void;
  /** Offers floors and areas, which a single drawing has no use for. */
  hasPlaces?: boolean;
}

export function FilterSheet({ filter, onChange, onClose, hasPlaces }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { areaTree } = useProject();
  const change = (changes: Partial<TaskFilter>): void => onChange({ ...filter, ...changes });
  const floors = areaChoices(areaTree).filter(
    ({ value }) => areaTree.get(value)?.area.kind === "floor",
  );
  const any = t("tasks.filter.any");
  const footer = (
    <>
      <Button label={t("tasks.filter.clear")} look="outline" onPress={() => onChange(NO_FILTER)} />
      <Button label={t("general.done")} onPress={onClose} grows />
    </>
  );

  return (
    <Sheet title={t("tasks.filter.title")} onClose={onClose} footer={footer}>
      <Text variant="section">{t("words.field.status")}</Text>
      <View style={layout.wrap}>
        <StatusChips filter={filter} onChange={onChange} />
      </View>
      <Text variant="section">{t("words.field.type")}</Text>
      <View style={layout.wrap}>
        {TASK_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`words.type.${type}`)}
            isChosen={filter.types.includes(type)}
            onPress={() => change({ types: toggled(filter.types, type) })}
          />
        ))}
      </View>
      {hasPlaces && (
        <View style={layout.wrap}>
          <ChoiceField
            label={t("words.areaKind.floor")}
            choices={[{ value: null, label: any }, ...floors]}
            value={filter.floorId}
            onChange={(floorId) => change({ floorId })}
          />
          <AreaField
            value={filter.areaId}
            onChange={(areaId) => change({ areaId })}
            noneLabel={any}
          />
        </View>
      )}
      <View style={layout.wrap}>
        <ResponsibleFields value={filter} onChange={change} noCompanyLabel={any} />
        <DueDateField
          label={t("tasks.filter.dueBy")}
          value={filter.dueBy}
          onChange={(dueBy) => change({ dueBy })}
          noneLabel={any}
        />
      </View>
    </Sheet>
  );
}
