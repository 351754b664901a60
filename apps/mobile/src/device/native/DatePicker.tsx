import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { toCalendarDay } from "@plumbmark/shared";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { colours, layout } from "../../theme";
import type { DatePickerProps } from "../views";

/** The library's own component opens again at each render, which would undo a half-made choice. */
function SystemDialog({ value, onPick, onCancel }: DatePickerProps): ReactNode {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: parseISO(value),
      onValueChange: (_event, date) => pick(toCalendarDay(date)),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [value]);

  return null;
}

/** The calendar also reports a turn of its month wheel, so a day is picked only with Done. */
function CalendarSheet({ title, value, onPick, onCancel }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button grows label={t("general.done")} onPress={() => onPick(day)} />}
    >
      <View style={layout.centred}>
        <DateTimePicker
          mode="date"
          display="inline"
          accentColor={colours.primary}
          value={parseISO(day)}
          onValueChange={(_event, date) => setDay(toCalendarDay(date))}
        />
      </View>
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === "android" ? <SystemDialog {...props} /> : <CalendarSheet {...props} />;
}
