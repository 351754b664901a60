// Hermes can't list its time zones.
import timeZoneNames from "@vvo/tzdb/time-zones-names.json";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space } from "../../theme";
import { Text } from "../Text";
import { ChoiceField } from "./ChoiceField";
import { FieldError } from "./TextField";

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

export function TimeZoneField({ value, onChange, error }: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const choices = [...new Set([value, ...timeZoneNames])].map((name) => ({
    value: name,
    label: name.replaceAll("_", " "),
  }));
  return (
    <View style={{ gap: space.xs }}>
      <ChoiceField
        label={t("words.field.timeZone")}
        choices={choices}
        value={value}
        onChange={onChange}
      />
      <Text variant="meta">{t("projects.timeZoneHint")}</Text>
      <FieldError error={error} />
    </View>
  );
}
