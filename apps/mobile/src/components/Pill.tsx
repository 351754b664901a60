import { STATUS_COLOURS, type TaskStatus } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, type Tone } from "../theme";
import { Text } from "./Text";

export function Pill({ text, tone }: { text: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: tone.fill }]}>
      <Text variant="pill" colour={tone.text}>
        {text}
      </Text>
    </View>
  );
}

export function StatusPill({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill text={t(`words.status.${status}`)} tone={STATUS_COLOURS[status]} />;
}

export function OpenCountPill({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      text={t("tasks.openCount", { count })}
      tone={STATUS_COLOURS[count > 0 ? "open" : "draft"]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.s + 2, paddingVertical: space.xs, borderRadius: radius.round },
});
