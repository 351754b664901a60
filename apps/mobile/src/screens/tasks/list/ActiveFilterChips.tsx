import { formatDay } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, toggled } from "../../../components/Chip";
import type { FilterProps } from "../../../components/tasks/FilterSheet";
import type { TaskFilter } from "../../../db/taskFilter";
import { useMemberNames } from "../../../hooks/useRows";
import { useProject } from "../../../providers/ProjectProvider";

/** What the filter sheet has set, so that a remembered filter never hides tasks unnoticed. */
export function ActiveFilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { areaName, companyName, today } = useProject();
  const nameOf = useMemberNames([filter.responsibleMemberId]);

  const chips: { label: string | null | undefined; cleared: Partial<TaskFilter> }[] = [
    { label: areaName(filter.floorId), cleared: { floorId: null } },
    { label: areaName(filter.areaId), cleared: { areaId: null } },
    {
      label: companyName(filter.responsibleCompanyId),
      cleared: { responsibleCompanyId: null, responsibleMemberId: null },
    },
    { label: nameOf(filter.responsibleMemberId), cleared: { responsibleMemberId: null } },
    {
      label: filter.dueBy && t("tasks.filter.dueByDay", { day: formatDay(filter.dueBy, today) }),
      cleared: { dueBy: null },
    },
    ...filter.types.map((type) => ({
      label: t(`words.type.${type}`),
      cleared: { types: toggled(filter.types, type) },
    })),
  ];

  return chips.map(({ label, cleared }, index) =>
    label ? (
      <Chip
        key={index}
        label={label}
        isChosen
        onPress={() => onChange({ ...filter, ...cleared })}
      />
    ) : null,
  );
}
