import {
  daysBetween,
  formatDay,
  formatTaskNumber,
  isOverdue,
  t,
  type CalendarDay,
  type Photo,
  type Task,
} from "@plumbmark/shared";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { colours, layout, radius, sizes } from "../../theme";
import { Thumbnail } from "../photos/MarkedPhoto";
import { StatusPill } from "../Pill";
import { Row, type RowProps } from "../Row";
import { Text } from "../Text";

export function describeDue(task: Task, today: CalendarDay): string | null {
  if (task.dueDate === null) return null;
  if (isOverdue(task, today))
    return t("tasks.daysOverdue", { count: daysBetween(task.dueDate, today) });
  return task.dueDate === today
    ? t("tasks.dueToday")
    : t("tasks.dueOn", { day: formatDay(task.dueDate, today) });
}

interface TaskRowProps extends Partial<RowProps> {
  task: Task;
  photo?: Photo;
}

export function TaskRow({ task, photo, ...row }: TaskRowProps): ReactNode {
  const { areaName, companyName, today } = useProject();
  const area = areaName(task.areaId);
  const due = describeDue(task, today);
  const isLate = isOverdue(task, today);
  const picture = photo ? (
    <Thumbnail photo={photo} width={sizes.thumbnail} />
  ) : (
    <View style={[layout.centred, styles.noPhoto]}>
      <MapPin size={sizes.icon} color={colours.faint} />
    </View>
  );

  return (
    <Row
      title={task.title}
      leading={picture}
      trailing={<StatusPill status={task.status} />}
      hasChevron={false}
      {...row}
    >
      <Text variant="meta">
        <Text variant="meta" style={task.number === null && styles.pending}>
          {formatTaskNumber(task.number)}
        </Text>
        {area && ` · ${area}`}
      </Text>
      <Text variant="meta">
        {dotted(companyName(task.responsibleCompanyId), !isLate && due)}
        {isLate && " · "}
        {isLate && (
          <Text variant="pill" colour={colours.danger}>
            {due}
          </Text>
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  noPhoto: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.control,
    backgroundColor: colours.detailPage,
  },
  pending: { fontWeight: "600", color: colours.warning },
});
