import { actorName, formatInstant, STATUS_COLOURS, TASK_STATUSES } from "@plumbmark/shared";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useProject } from "../../providers/ProjectProvider";
import { describeAction, describeChanges, describeMail } from "../../services/history/sentences";
import { appliedMove, readTimeline, type TimelineEvent } from "../../services/history/timeline";
import { colours, layout, radius, sizes, space } from "../../theme";
import { Card } from "../Card";
import { Text } from "../Text";
import { DeleteCommentButton } from "./DeleteCommentButton";

export function useTimeline(rootId: string): TimelineEvent[] {
  const viewpoint = useProject();
  return useLocalQuery(["timeline", rootId], (db) => readTimeline(db, viewpoint, rootId)) ?? [];
}

/** The history of a task, checklist, log or walk, as sentences. Its children close the card. */
export function Timeline({
  events,
  children,
}: {
  events: TimelineEvent[];
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="section">
        {t("history.title")}
      </Text>
      <Card>
        {events.map((event) => (
          <Event key={event.id} event={event} />
        ))}
        {children}
      </Card>
    </>
  );
}

function Event({ event }: { event: TimelineEvent }): ReactNode {
  const { t } = useTranslation();
  const { project, today } = useProject();
  const movedTo = TASK_STATUSES.find((status) => status === appliedMove(event)?.to);

  return (
    <View style={styles.event}>
      <View
        style={[
          styles.dot,
          { backgroundColor: movedTo ? STATUS_COLOURS[movedTo].pin : colours.inputBorder },
        ]}
      />
      <View style={styles.lines}>
        <Text>
          <Text style={styles.actor}>{actorName(event.actor, event.onBehalfOf)}</Text>{" "}
          {describeAction(event)}
        </Text>
        {event.note !== "" && <Text selectable>{t("history.quoted", { text: event.note })}</Text>}
        {describeChanges(event).map((sentence) => (
          <Text key={sentence} colour={colours.secondaryText}>
            {sentence}
          </Text>
        ))}
        <Text variant="meta">
          {formatInstant(event.at, project.timeZone, today)}
          {event.isUnsent && (
            <Text variant="pill" colour={colours.warning}>{` · ${t("history.unsent")}`}</Text>
          )}
        </Text>
        {describeMail(event).map(({ text, hasFailed }) => (
          <View key={text} style={styles.mail}>
            <Mail
              size={sizes.smallIcon}
              color={hasFailed ? colours.danger : colours.secondaryText}
            />
            <Text
              variant="meta"
              colour={hasFailed ? colours.danger : undefined}
              style={layout.fill}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
      {event.commentId !== undefined && <DeleteCommentButton commentId={event.commentId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: "row", gap: space.s },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radius.round },
  lines: { flex: 1, gap: 2 },
  actor: { fontWeight: "600" },
  mail: { flexDirection: "row", gap: space.xs },
});
