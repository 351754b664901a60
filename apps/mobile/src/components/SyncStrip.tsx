import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHasLasted } from "../hooks/useHasLasted";
import { useSignal } from "../hooks/useSignal";
import { useUnsentWork } from "../hooks/useUnsentWork";
import { useAccount } from "../providers/AccountProvider";
import { describeWaiting, dotted } from "../services/wording";
import { tones } from "../theme";
import { Strip } from "./Strip";

// With good signal a change is gone sooner, and the screen shouldn't jump for that.
const WORTH_TELLING_AFTER_MS = 3_000;

function openSyncScreen(): void {
  router.push("/sync");
}

/** One line under the header, only when there is something to say. */
export function SyncStrip(): ReactNode {
  const { t } = useTranslation();
  const { problem } = useSignal(useAccount().sync.status);
  const unsent = useUnsentWork();
  const waiting = unsent ? describeWaiting(unsent) : "";
  const hasWaitedLong = useHasLasted(waiting !== "", WORTH_TELLING_AFTER_MS);
  if (!unsent) return null;

  const needsDecision = dotted(
    unsent.refused > 0 && t("sync.notAcceptedCount", { count: unsent.refused }),
    unsent.superseded > 0 && t("sync.overruledCount", { count: unsent.superseded }),
    unsent.failedFiles > 0 && t("sync.failedCount", { count: unsent.failedFiles }),
  );
  const trouble = problem && t(`sync.problem.${problem}`);
  if (needsDecision)
    return (
      <Strip
        icon={CircleAlert}
        text={dotted(trouble, needsDecision)}
        tone={tones.danger}
        onPress={openSyncScreen}
      />
    );
  if (!problem && !hasWaitedLong) return null;

  const text = dotted(trouble, waiting && t("sync.waitingCount", { work: waiting }));
  return (
    <Strip
      icon={problem ? CloudOff : RefreshCw}
      text={text}
      tone={tones.warning}
      onPress={openSyncScreen}
    />
  );
}
