import { dailyLogFields, plusDays } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Chip, toggled } from "../../components/Chip";
import { DateField } from "../../components/fields/DateField";
import { TextField } from "../../components/fields/TextField";
import { useProject } from "../../providers/ProjectProvider";
import type { LogValues } from "../../services/dailyLogs/logForm";
import { layout, sizes } from "../../theme";
import { WorkforceField } from "./WorkforceField";

const WEATHER_KINDS = ["sun", "cloud", "rain", "wind", "snow", "frost", "fog"] as const;
const WEATHER_SEPARATOR = ", ";

interface LogFieldsProps {
  values: LogValues;
  onChange: (changes: Partial<LogValues>) => void;
}

export function LogFields({ values, onChange }: LogFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useProject();
  const { error } = dailyLogFields.safeParse(values);
  const errors = error ? z.flattenError(error).fieldErrors : {};

  return (
    <>
      <DateField
        label={t("words.field.date")}
        value={values.date}
        onChange={(date) => date && onChange({ date })}
        shortcuts={[
          { value: today, label: t("dailyLogs.today") },
          { value: plusDays(today, -1), label: t("dailyLogs.yesterday") },
        ]}
      />
      <TextField
        label={t("words.field.weather")}
        placeholder={t("dailyLogs.weatherExample")}
        value={values.weather}
        onChangeText={(weather) => onChange({ weather })}
        error={errors.weather?.[0]}
      />
      <WeatherChips values={values} onChange={onChange} />
      <WorkforceField
        workforce={values.workforce}
        onChange={(workforce) => onChange({ workforce })}
      />
      <TextField
        label={t("words.field.workDone")}
        value={values.workDone}
        onChangeText={(workDone) => onChange({ workDone })}
        error={errors.workDone?.[0]}
        contentStyle={styles.workDone}
        multiline
      />
    </>
  );
}

/** Each chip adds its word to the weather's text, or takes it out again. */
function WeatherChips({ values, onChange }: LogFieldsProps): ReactNode {
  const { t } = useTranslation();
  const parts = values.weather
    .split(WEATHER_SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean);
  return (
    <View style={layout.wrap}>
      {WEATHER_KINDS.map((kind) => t(`dailyLogs.weather.${kind}`)).map((word) => (
        <Chip
          key={word}
          label={word}
          isChosen={parts.includes(word)}
          onPress={() => onChange({ weather: toggled(parts, word).join(WEATHER_SEPARATOR) })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ workDone: { minHeight: sizes.field * 2 } });
