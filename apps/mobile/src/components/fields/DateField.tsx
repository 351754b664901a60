import { formatDay, plusDays, type CalendarDay } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../providers/DeviceContext";
import { useProject } from "../../providers/ProjectProvider";
import { ChoiceSheet, type Choice } from "../ChoiceSheet";
import { FieldButton } from "./FieldButton";

const FROM_CALENDAR = "calendar";

interface DateFieldProps {
  label: string;
  value: CalendarDay | null;
  onChange: (day: CalendarDay | null) => void;
  /** Offered before the calendar, such as "Tomorrow" or "No date". */
  shortcuts?: Choice<CalendarDay | null>[];
}

export function DateField({ label, value, onChange, shortcuts = [] }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useProject();
  const { DatePicker } = useDevice().views;
  const [open, setOpen] = useState<"shortcuts" | "calendar" | null>(null);

  function pick(day: CalendarDay): void {
    setOpen(null);
    onChange(day);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={value === null ? undefined : formatDay(value, today)}
        onPress={() => setOpen(shortcuts.length > 0 ? "shortcuts" : "calendar")}
      />
      {open === "shortcuts" && (
        <ChoiceSheet
          title={label}
          choices={[...shortcuts, { value: FROM_CALENDAR, label: t("general.pickDate") }]}
          chosen={value}
          onChoose={(choice) => (choice === FROM_CALENDAR ? setOpen("calendar") : onChange(choice))}
          onClose={() => setOpen(null)}
        />
      )}
      {open === "calendar" && (
        <DatePicker
          title={label}
          value={value ?? today}
          onPick={pick}
          onCancel={() => setOpen(null)}
        />
      )}
    </>
  );
}

const DUE_SHORTCUTS = [
  { name: "today", days: 0 },
  { name: "tomorrow", days: 1 },
  { name: "inOneWeek", days: 7 },
  { name: "inTwoWeeks", days: 14 },
] as const;

interface DueDateFieldProps extends Pick<DateFieldProps, "value" | "onChange"> {
  label?: string;
  noneLabel?: string;
}

export function DueDateField({ noneLabel, ...props }: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useProject();
  const shortcuts = DUE_SHORTCUTS.map(({ name, days }) => {
    const day = plusDays(today, days);
    return { value: day, label: t(`general.due.${name}`), detail: formatDay(day, today) };
  });
  return (
    <DateField
      label={t("general.due.label")}
      shortcuts={[...shortcuts, { value: null, label: noneLabel ?? t("general.due.none") }]}
      {...props}
    />
  );
}
