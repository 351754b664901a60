import type { StandardText } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/Chip";
import { ChoiceSheet } from "../../../components/ChoiceSheet";
import { Text } from "../../../components/Text";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useProject } from "../../../providers/ProjectProvider";
import {
  findUsualResponsibles,
  listRankedTexts,
  standardTextChange,
} from "../../../services/tasks/standardTexts";
import { layout } from "../../../theme";
import type { TaskFieldProps } from "./fieldProps";

const ONE_TAP_TEXTS = 5;

export function StandardTextPicker({
  values,
  onChange,
  isNewTask,
}: TaskFieldProps & { isNewTask: boolean }): ReactNode {
  const { t } = useTranslation();
  const { project, today } = useProject();
  // All is read up front, so that a tap takes effect before the Save that follows it.
  const offer = useLocalQuery(["standardTexts", project.id, today], async (db) => {
    const texts = await listRankedTexts(db, project.id, today);
    return { texts, responsibles: await findUsualResponsibles(db, texts) };
  });
  const texts = offer?.texts ?? [];
  const [isListOpen, setListOpen] = useState(false);
  // A company that the person picked themselves stays, whichever text they choose.
  const [suggested, setSuggested] = useState(values);
  const isHandPicked =
    values.responsibleCompanyId !== suggested.responsibleCompanyId ||
    values.responsibleMemberId !== suggested.responsibleMemberId;

  function choose(chosen: StandardText): void {
    const previous = texts.find(({ id }) => id === values.standardTextId);
    const responsible = isNewTask && !isHandPicked ? offer?.responsibles[chosen.id] : undefined;
    if (responsible) setSuggested({ ...values, ...responsible });
    onChange({ ...standardTextChange(values, chosen, previous), ...responsible });
  }

  if (texts.length === 0) return null;
  return (
    <>
      <Text variant="section">{t("words.entity.standardText")}</Text>
      <View style={layout.wrap}>
        {texts.slice(0, ONE_TAP_TEXTS).map((text) => (
          <View key={text.id} style={styles.half}>
            <Chip
              label={text.text}
              isChosen={text.id === values.standardTextId}
              onPress={() => choose(text)}
            />
          </View>
        ))}
        {texts.length > ONE_TAP_TEXTS && (
          <View style={styles.half}>
            <Chip
              label={t("editor.allTexts", { count: texts.length })}
              isChosen={false}
              onPress={() => setListOpen(true)}
            />
          </View>
        )}
      </View>
      {isListOpen && (
        <ChoiceSheet
          title={t("words.entity.standardText")}
          choices={texts.map((text) => ({ value: text, label: text.text }))}
          onChoose={choose}
          onClose={() => setListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexBasis: "40%", flexGrow: 1 } });
