import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Row, type RowProps } from "../../components/Row";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useNow } from "../../hooks/useNow";
import { editTask } from "../../hooks/useTaskEditor";
import { useAccount } from "../../providers/AccountProvider";
import { dotted, timeAgo } from "../../services/wording";
import {
  discardRefused,
  dismissSuperseded,
  findRefusedTask,
  resendRefused,
} from "../../sync/refusedWork";
import { layout, space, tones } from "../../theme";
import { Section } from "./Section";
import { useChanges, type Change } from "./useChanges";

/** Its children are buttons. */
function ChangeRow({
  change,
  children,
  ...row
}: Pick<RowProps, "icon" | "iconTone" | "children"> & { change: Change }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Row
      title={change.label}
      subtitle={dotted(change.summary, t("sync.saved", { when: timeAgo(change.savedAt, now) }))}
      {...row}
    >
      {change.message !== null && <Text colour={row.iconTone?.text}>{change.message}</Text>}
      {Boolean(children) && <View style={[layout.wrap, styles.buttons]}>{children}</View>}
    </Row>
  );
}

export function WaitingChanges(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("sync.waiting")} items={useChanges("waiting")}>
      {(change) => (
        <ChangeRow key={change.subjectId} change={change} icon={Clock} iconTone={tones.warning} />
      )}
    </Section>
  );
}

export function OverruledChanges(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const dismiss = useAction((change: Change) => dismissSuperseded(account, change.subjectId));
  return (
    <Section title={t("sync.overruled")} items={useChanges("superseded")}>
      {(change) => (
        <ChangeRow key={change.subjectId} change={change} icon={Users} iconTone={tones.warning}>
          <Button label={t("sync.understood")} look="outline" onPress={() => dismiss.run(change)} />
        </ChangeRow>
      )}
    </Section>
  );
}

export function RefusedChanges(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const changes = useChanges("refused");
  const resend = useAction(async (chosen: Change[]) => {
    for (const { subjectId } of chosen) await resendRefused(account, subjectId);
    void account.sync.syncNow();
  });
  const resendAll = changes.length > 1 && (
    <Button label={t("sync.resendAll")} look="plain" onPress={() => resend.run(changes)} />
  );

  return (
    <Section title={t("sync.notAccepted")} items={changes} action={resendAll}>
      {(change) => (
        <RefusedChange
          key={change.subjectId}
          change={change}
          onResend={() => resend.run([change])}
        />
      )}
    </Section>
  );
}

function RefusedChange({ change, onResend }: { change: Change; onResend: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { subjectId } = change;
  const task = useLocalQuery(["refusedTask", subjectId], (db) => findRefusedTask(db, subjectId));
  const correct = useAction(async () => task && editTask(account, task, { isCorrection: true }));
  const [isDiscarding, setDiscarding] = useState(false);

  return (
    <ChangeRow change={change} icon={CircleAlert} iconTone={tones.danger}>
      {task && <Button label={t("sync.correct")} look="secondary" onPress={correct.run} grows />}
      {task === null && (
        <Button label={t("sync.resend")} look="secondary" onPress={onResend} grows />
      )}
      <Button label={t("general.discard")} look="danger" onPress={() => setDiscarding(true)} />
      {isDiscarding && (
        <ConfirmSheet
          title={t("sync.discardTitle")}
          text={t("sync.discardText")}
          confirmLabel={t("sync.discardForGood")}
          onConfirm={() => discardRefused(account, subjectId)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </ChangeRow>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: space.s } });
