import type { DailyLog } from "@plumbmark/shared";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { useProject } from "../../providers/ProjectProvider";
import { headcount } from "../../services/dailyLogs/logForm";
import { colours, layout, radius, sizes, type } from "../../theme";
import { useCrewNames } from "./useLogs";

type Workforce = DailyLog["workforce"];

const TYPED_COUNT = /^\d{0,4}$/;

interface WorkforceFieldProps {
  workforce: Workforce;
  onChange: (workforce: Workforce) => void;
}

export function WorkforceField({ workforce, onChange }: WorkforceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { companies } = useProject();
  const nameOf = useCrewNames(workforce);
  const unlisted = companies.filter(
    ({ id }) => !workforce.some(({ companyId }) => companyId === id),
  );

  return (
    <>
      <View style={layout.line}>
        <Text role="heading" variant="section" style={layout.fill}>
          {t("words.field.workforce")}
        </Text>
        <Text variant="meta">{t("dailyLogs.people", { count: headcount(workforce) })}</Text>
      </View>
      {workforce.map((crew) => (
        <CrewRow
          key={crew.companyId}
          name={nameOf(crew.companyId)}
          count={crew.count}
          onChange={(count) =>
            onChange(workforce.map((other) => (other === crew ? { ...crew, count } : other)))
          }
          onRemove={() => onChange(workforce.filter((other) => other !== crew))}
        />
      ))}
      {unlisted.length > 0 && (
        <ChoiceField
          label={t("dailyLogs.addCompany")}
          choices={unlisted.map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          onChange={(companyId) => onChange([...workforce, { companyId, count: 1 }])}
        />
      )}
    </>
  );
}

interface CrewRowProps {
  name: string;
  count: number;
  onChange: (count: number) => void;
  onRemove: () => void;
}

function CrewRow({ name, count, onChange, onRemove }: CrewRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.line}>
      <Text variant="row" style={layout.fill}>
        {name}
      </Text>
      {count > 0 ? (
        <IconButton
          icon={Minus}
          label={t("dailyLogs.oneFewer", { name })}
          look="boxed"
          onPress={() => onChange(count - 1)}
        />
      ) : (
        <IconButton
          icon={Trash}
          label={t("dailyLogs.removeCompany", { name })}
          look="boxed"
          onPress={onRemove}
        />
      )}
      <TextInput
        aria-label={t("dailyLogs.peopleFrom", { name })}
        value={count === 0 ? "" : String(count)}
        placeholder="0"
        placeholderTextColor={colours.secondaryText}
        onChangeText={(typed) => TYPED_COUNT.test(typed) && onChange(Number(typed))}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.count}
      />
      <IconButton
        icon={Plus}
        label={t("dailyLogs.oneMore", { name })}
        look="boxed"
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    ...type.row,
    width: sizes.row,
    minHeight: sizes.control,
    textAlign: "center",
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radius.control,
  },
});
