import { router } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useAction } from "../../hooks/useAction";
import { useAccount } from "../../providers/AccountProvider";
import { useProject } from "../../providers/ProjectProvider";
import { endRecording, startWalk, type Ending } from "../../services/siteWalks/walk";
import type { WalkSummary } from "../../services/siteWalks/walkList";

function openRecorder({ projectId, id }: WalkSummary): void {
  router.push(`/projects/${projectId}/walks/${id}/record`);
}

export function StartButton(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { project } = useProject();
  const start = useAction(async () => openRecorder(await startWalk(account, project.id)));

  return (
    <Button
      icon={CircleDot}
      label={t("siteWalks.start")}
      onPress={start.run}
      isBusy={start.isBusy}
      grows
    />
  );
}

/** For a walk during which the app was closed. */
export function UnfinishedWalkButtons({ walk }: { walk: WalkSummary }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const goOn = useAction(async (next: Ending["next"]) => {
    await endRecording(account, walk, { next, wasInterrupted: true });
    if (next === "recording") openRecorder(walk);
  });

  return (
    <>
      <Button
        label={t("siteWalks.finish")}
        look="outline"
        onPress={() => goOn.run("finish")}
        grows
      />
      <Button label={t("siteWalks.carryOn")} onPress={() => goOn.run("recording")} grows />
    </>
  );
}
