import { entityRow, type DailyLog } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AbsentScreen } from "../../components/AbsentScreen";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/DeleteButton";
import { FormSheet } from "../../components/FormSheet";
import { Page } from "../../components/Page";
import { PhotoButtons } from "../../components/photos/PhotoButtons";
import { PhotoGrid } from "../../components/photos/PhotoGrid";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { usePhotoCapture } from "../../hooks/usePhotoCapture";
import { usePhotosOf, useTray } from "../../hooks/usePhotos";
import { useRemembered } from "../../hooks/useRemembered";
import { useAccount } from "../../providers/AccountProvider";
import { useProject } from "../../providers/ProjectProvider";
import {
  discardLogForm,
  logFormMemo,
  newLogTray,
  saveLogForm,
  type LogForm,
} from "../../services/dailyLogs/logForm";
import { layout } from "../../theme";
import { LogFields } from "./LogFields";

/** Starts from `untouched`, unless the app was killed over changes to this log. */
export function LogEditor({ untouched }: { untouched: LogForm }): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const [touched, setForm] = useRemembered(logFormMemo(project.id, untouched.opened?.id));
  if (touched === undefined)
    return <AbsentScreen title={t("words.entity.dailyLog")} row={touched} />;
  return (
    <LogFormPage form={touched ?? untouched} isTouched={touched !== null} onChange={setForm} />
  );
}

interface LogFormPageProps {
  form: LogForm;
  isTouched: boolean;
  onChange: (form: LogForm) => void;
}

function LogFormPage({ form, isTouched, onChange }: LogFormPageProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { project } = useProject();
  const { opened, values } = form;
  const tray = newLogTray(project.id);
  const trayPhotos = useTray(tray) ?? [];
  const capture = usePhotoCapture(
    opened
      ? { projectId: project.id, parent: { parentType: "dailyLog", parentId: opened.id } }
      : { tray },
  );
  const hasChanges = isTouched || (!opened && trayPhotos.length > 0);
  const guard = useLeaveGuard(hasChanges, () => discardLogForm(account, project.id, form));
  const [isAsking, setAsking] = useState(false);

  async function save(status: DailyLog["status"]): Promise<void> {
    await saveLogForm(account, project.id, form, status);
    setAsking(false);
    guard.leave();
  }
  const saveDraft = useAction(() => save("draft"));
  const isBusy = saveDraft.isBusy || capture.isBusy;

  return (
    <Screen
      title={t(opened ? "words.entity.dailyLog" : "dailyLogs.new")}
      subtitle={opened ? t("dailyLogs.draftNote") : undefined}
      actions={opened && !hasChanges && <DeleteButton subject={entityRow("dailyLog", opened)} />}
      footer={
        <>
          <Button
            label={t("dailyLogs.saveDraft")}
            look="outline"
            onPress={saveDraft.run}
            isBusy={isBusy}
            grows
          />
          <Button
            label={t("dailyLogs.submit.label")}
            onPress={() => setAsking(true)}
            isBusy={isBusy}
            grows
          />
        </>
      }
    >
      <Page>
        <LogFields
          values={values}
          onChange={(changes) => onChange({ opened, values: { ...values, ...changes } })}
        />
        <Text role="heading" variant="section">
          {t("dailyLogs.photos")}
        </Text>
        {opened ? <DraftPhotos logId={opened.id} /> : <PhotoGrid photos={trayPhotos} tray={tray} />}
        <View style={layout.line}>
          <PhotoButtons capture={capture} />
        </View>
      </Page>
      {isAsking && (
        <FormSheet
          title={t("dailyLogs.submit.title")}
          submitLabel={t("dailyLogs.submit.confirm")}
          onSubmit={() => save("submitted")}
          onClose={() => setAsking(false)}
          hasChanges={false}
        >
          <Text>{t("dailyLogs.submit.text")}</Text>
        </FormSheet>
      )}
      {guard.question}
    </Screen>
  );
}

function DraftPhotos({ logId }: { logId: string }): ReactNode {
  return <PhotoGrid photos={usePhotosOf(logId)} />;
}
