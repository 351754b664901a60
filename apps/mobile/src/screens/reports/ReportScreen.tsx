import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { goBack } from "../../components/Header";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { readMemo } from "../../db/memos";
import { reportTasksMemo } from "../../hooks/useReportOnTasks";
import { outlineChecklist } from "../../services/reports/outlineChecklist";
import { outlineTasks } from "../../services/reports/outlineTasks";
import { layout } from "../../theme";
import { ReadyReport } from "./ReadyReport";
import { useReport, type ReadOutline } from "./useReport";

export function TaskReportScreen(): ReactNode {
  return (
    <ReportScreen
      readOutline={async (db, scope) =>
        outlineTasks(db, scope, (await readMemo(db, reportTasksMemo)) ?? [])
      }
    />
  );
}

export function ChecklistReportScreen({ checklistId }: { checklistId: string }): ReactNode {
  return <ReportScreen readOutline={(db, scope) => outlineChecklist(db, scope, checklistId)} />;
}

/** Builds the report as soon as it opens. Going back calls the build off. */
function ReportScreen({ readOutline }: { readOutline: ReadOutline }): ReactNode {
  const { t } = useTranslation();
  const { report, percent, error, buildAgain } = useReport(readOutline);
  if (report) return <ReadyReport report={report} onBuildAgain={buildAgain} />;

  return (
    <Screen title={t("reports.report")}>
      {error ? (
        <EmptyState icon={CircleAlert} text={error}>
          <Button label={t("general.tryAgain")} onPress={buildAgain} />
        </EmptyState>
      ) : (
        <EmptyState icon={FileText} text={t("reports.building")}>
          <View style={layout.column}>
            <ProgressBar fraction={percent / 100} />
          </View>
          <Text variant="meta">{t("reports.percent", { percent })}</Text>
          <Button label={t("general.cancel")} look="outline" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
