import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { Strip } from "../../components/Strip";
import { useAction } from "../../hooks/useAction";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { useSignal } from "../../hooks/useSignal";
import { useSyncSummary } from "../../hooks/useSyncSummary";
import { useUnsentWork } from "../../hooks/useUnsentWork";
import { useAccount } from "../../providers/AccountProvider";
import { tones } from "../../theme";
import { OverruledChanges, RefusedChanges, WaitingChanges } from "./ChangeSections";
import { FailedUploads, Transfers } from "./FileSections";

/** What needs a decision comes first. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const status = useSignal(sync.status);
  const downloadProblem = useSignal(sync.transfers.downloadProblem);
  const problem = status.problem ?? downloadProblem;
  const summary = useSyncSummary();
  const unsent = useUnsentWork();
  const syncNow = useAction(() => sync.syncNow());
  useKeepAwake(
    unsent !== undefined && unsent.photos + unsent.otherFiles > 0 && status.problem === null,
  );

  return (
    <Screen
      title={t("sync.title")}
      subtitle={summary}
      hasSyncStrip={false}
      footer={
        <Button
          icon={RefreshCw}
          label={t("sync.now")}
          onPress={syncNow.run}
          isBusy={syncNow.isBusy}
          grows
        />
      }
    >
      <ScrollView>
        {problem && (
          <Strip icon={CloudOff} text={t(`sync.advice.${problem}`)} tone={tones.warning} />
        )}
        <RefusedChanges />
        <OverruledChanges />
        <FailedUploads />
        <Transfers />
        <WaitingChanges />
        {unsent && Object.values(unsent).every((count) => count === 0) && (
          <EmptyState icon={CircleCheck} text={t("sync.upToDate")} />
        )}
      </ScrollView>
    </Screen>
  );
}
