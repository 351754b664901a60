import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "../../../components/ProgressBar";
import type { RowProps } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useSignal } from "../../../hooks/useSignal";
import { useAccount } from "../../../providers/AccountProvider";
import { colours, layout, sizes, space, tones } from "../../../theme";
import type { DrawingStatus } from "./drawingStatus";

const STAGE_COLOURS = {
  failed: colours.danger,
  waiting: colours.secondaryText,
  processing: colours.warning,
  notDownloaded: colours.secondaryText,
  readyOffline: colours.success,
};

/** A row's icon tile, which tells of a file that is on its way or has failed. */
export function statusTile(
  icon: LucideIcon,
  status: DrawingStatus | undefined,
): Pick<RowProps, "icon" | "iconTone"> {
  if (status?.stage === "failed") return { icon: CircleAlert, iconTone: tones.danger };
  if (status?.stage === "waiting") return { icon: CloudUpload, iconTone: tones.neutral };
  if (status?.stage === "processing") return { icon: Hourglass, iconTone: tones.warning };
  return { icon, iconTone: status ? tones.info : tones.neutral };
}

interface StatusLineProps {
  status: DrawingStatus;
  /** Follows the status: "Ready offline · 4 areas". */
  note?: string;
}

export function StatusLine({ status, note }: StatusLineProps): ReactNode {
  const { t } = useTranslation();
  const { stage, cause, drawingId } = status;
  if (stage === "waiting") return <UploadProgress drawingId={drawingId} />;

  return (
    <View style={[layout.line, { gap: space.xs }]}>
      {stage === "readyOffline" && <CircleCheck size={sizes.smallIcon} color={colours.success} />}
      <Text variant="meta" style={layout.shrink}>
        <Text variant="meta" colour={STAGE_COLOURS[stage]}>
          {stage === "failed" ? cause : t(`drawings.${stage}`)}
        </Text>
        {stage !== "failed" && note ? ` · ${note}` : null}
      </Text>
    </View>
  );
}

function UploadProgress({ drawingId }: { drawingId: string }): ReactNode {
  const { t } = useTranslation();
  const progress = useSignal(useAccount().sync.transfers.uploader.progress);
  if (progress?.entityId !== drawingId) return <Text variant="meta">{t("drawings.waiting")}</Text>;
  return (
    <>
      <Text variant="meta">
        {t("drawings.uploading", { percent: Math.round(progress.fraction * 100) })}
      </Text>
      <ProgressBar fraction={progress.fraction} />
    </>
  );
}
