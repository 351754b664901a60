import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import DownloadIcon from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import UploadIcon from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { IconButton } from "../../components/IconButton";
import { ProgressBar } from "../../components/ProgressBar";
import { Row } from "../../components/Row";
import { SectionHeading } from "../../components/SectionHeading";
import { Text } from "../../components/Text";
import { countWanted } from "../../db/downloads";
import type { Upload } from "../../db/schema";
import { listUnsentUploads, retryUploads } from "../../db/uploads";
import { useAction } from "../../hooks/useAction";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useSignal } from "../../hooks/useSignal";
import { useUnsentWork } from "../../hooks/useUnsentWork";
import { useAccount } from "../../providers/AccountProvider";
import { abandonUpload } from "../../services/abandonUpload";
import type { Signal } from "../../services/signal";
import { dotted } from "../../services/wording";
import type { TransferProgress } from "../../sync/context";
import { colours, tones } from "../../theme";
import { Section } from "./Section";

export function FailedUploads(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { database, sync } = account;
  const [discarding, setDiscarding] = useState<Upload | null>(null);
  const failedCount = useUnsentWork()?.failedFiles;
  const unsent =
    useLocalQuery(["unsentUploads", failedCount], listUnsentUploads, { keepsPrevious: true }) ?? [];
  const failed = unsent.filter((upload) => upload.state === "failed");

  const retry = useAction(async (uploads: Upload[]) => {
    await database.write("files", (tx) => retryUploads(tx, uploads));
    void sync.syncNow();
  });

  return (
    <>
      <Section
        title={t("sync.failedUploads")}
        items={failed}
        action={
          <Button label={t("sync.retryAll")} look="plain" onPress={() => retry.run(failed)} />
        }
      >
        {(upload) => (
          <Row
            key={upload.position}
            icon={CircleAlert}
            iconTone={tones.danger}
            title={upload.label}
            subtitle={dotted(t(`words.entity.${upload.entity}`), t("sync.keptOnPhone"))}
            trailing={
              <Button
                label={t("general.retry")}
                look="outline"
                onPress={() => retry.run([upload])}
              />
            }
            control={
              <IconButton
                icon={Trash}
                label={t("general.discard")}
                onPress={() => setDiscarding(upload)}
              />
            }
          >
            <Text variant="meta" colour={colours.danger}>
              {upload.message ?? t("sync.failedTimes", { count: upload.attempts })}
            </Text>
          </Row>
        )}
      </Section>
      {discarding && (
        <ConfirmSheet
          title={t("sync.discardFileTitle")}
          text={t("sync.discardFileText")}
          confirmLabel={t("sync.discardForGood")}
          onConfirm={() => abandonUpload(account, discarding)}
          onClose={() => setDiscarding(null)}
        />
      )}
    </>
  );
}

export function Transfers(): ReactNode {
  const { t } = useTranslation();
  const { uploader, downloader } = useAccount().sync.transfers;
  const unsent = useUnsentWork();
  const uploadsLeft = unsent ? unsent.photos + unsent.otherFiles : 0;
  const downloadsLeft = useLocalQuery(["downloadsLeft"], countWanted, { topic: "files" }) ?? 0;
  if (uploadsLeft + downloadsLeft === 0) return null;

  return (
    <>
      <SectionHeading title={t("sync.transfers")} />
      {uploadsLeft > 0 && (
        <TransferRow
          icon={UploadIcon}
          title={t("sync.uploads")}
          left={uploadsLeft}
          progress={uploader.progress}
        />
      )}
      {downloadsLeft > 0 && (
        <TransferRow
          icon={DownloadIcon}
          title={t("sync.downloads")}
          left={downloadsLeft}
          progress={downloader.progress}
        />
      )}
    </>
  );
}

interface TransferRowProps {
  icon: LucideIcon;
  title: string;
  left: number;
  progress: Signal<TransferProgress | null>;
}

function TransferRow({ icon, title, left, progress }: TransferRowProps): ReactNode {
  const { t } = useTranslation();
  const current = useSignal(progress);
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={dotted(t("sync.left", { count: left }), current?.label)}
    >
      <ProgressBar fraction={current?.fraction ?? 0} />
    </Row>
  );
}
