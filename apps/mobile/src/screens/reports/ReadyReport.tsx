import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import ImageOff from "lucide-react-native/icons/image-off";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "../../components/Button";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Strip } from "../../components/Strip";
import { useAction } from "../../hooks/useAction";
import { useDevice } from "../../providers/DeviceContext";
import { useToast } from "../../providers/ToastProvider";
import type { BuiltReport } from "../../services/reports/buildReport";
import { colours, layout, sizes, tones } from "../../theme";

interface ReadyReportProps {
  report: BuiltReport;
  onBuildAgain: () => void;
}

export function ReadyReport({
  report: { files, missingPictures },
  onBuildAgain,
}: ReadyReportProps): ReactNode {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const toast = useToast();
  const share = useAction((path: string) => documents.sharePdf(path));
  const save = useAction(async () => {
    if (await documents.savePdfs(files.map(({ path }) => path))) toast(t("reports.saved"));
  });
  // The share sheet takes one file at a time.
  const onlyFile = files.length === 1 ? files[0] : undefined;

  const footer = onlyFile ? (
    <>
      <Button
        icon={Download}
        label={t("reports.save")}
        look="outline"
        onPress={save.run}
        isBusy={save.isBusy}
        grows
      />
      <Button
        icon={Share2}
        label={t("reports.share")}
        onPress={() => share.run(onlyFile.path)}
        grows
      />
    </>
  ) : (
    <Button
      icon={Download}
      label={t("reports.saveAll")}
      onPress={save.run}
      isBusy={save.isBusy}
      grows
    />
  );

  return (
    <Screen title={t("reports.report")} footer={footer}>
      <Strip
        icon={CircleCheck}
        text={t("reports.ready", { count: files.length })}
        tone={tones.success}
      />
      <ScrollView>
        {missingPictures > 0 && (
          <View style={[layout.column, layout.padded, layout.stack]}>
            <Strip
              icon={ImageOff}
              text={t("reports.missing", { count: missingPictures })}
              tone={tones.warning}
              isBoxed
            />
            <Button label={t("reports.buildAgain")} look="outline" onPress={onBuildAgain} />
          </View>
        )}
        {files.map(({ path, name, extent }) => (
          <Row
            key={path}
            icon={FileText}
            title={name}
            subtitle={extent}
            trailing={<Share2 size={sizes.icon} color={colours.primary} />}
            hasChevron={false}
            onPress={() => share.run(path)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
