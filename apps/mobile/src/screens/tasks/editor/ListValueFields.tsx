import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { useRows } from "../../../hooks/useRows";
import { layout } from "../../../theme";
import type { TaskFieldProps } from "./fieldProps";

/** A field for each of the project's lists. What the task recorded stays on offer if its list changes. */
export function ListValueFields({ values, onChange }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const lists = useRows("listField") ?? [];
  const recorded = new Map(Object.entries(values.listValues));
  const names = [...new Set([...lists.map((list) => list.name), ...recorded.keys()])];

  function optionsOf(name: string): string[] {
    const listed = lists.filter((list) => list.name === name).flatMap((list) => list.values);
    return [...new Set([...listed, recorded.get(name)])].filter((value) => value !== undefined);
  }

  function choose(name: string, value: string | null): void {
    const others = [...recorded].filter(([other]) => other !== name);
    onChange({
      listValues: Object.fromEntries(value === null ? others : [...others, [name, value]]),
    });
  }

  if (names.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {names.map((name) => (
        <ChoiceField
          key={name}
          label={name}
          choices={[
            ...optionsOf(name).map((value) => ({ value, label: value })),
            { value: null, label: t("editor.noValue") },
          ]}
          value={recorded.get(name) ?? null}
          onChange={(value) => choose(name, value)}
        />
      ))}
    </View>
  );
}
