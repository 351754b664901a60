import { formatDay, type DailyLog } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Timeline, useTimeline } from "../../components/history/Timeline";
import { Page } from "../../components/Page";
import { PhotoGrid } from "../../components/photos/PhotoGrid";
import { Screen } from "../../components/Screen";
import { Strip } from "../../components/Strip";
import { Text } from "../../components/Text";
import { usePhotosOf } from "../../hooks/usePhotos";
import { useMemberNames } from "../../hooks/useRows";
import { headcount } from "../../services/dailyLogs/logForm";
import { layout, tones } from "../../theme";
import { formatWeekday } from "./logDates";
import { useCrewNames } from "./useLogs";
import Lock from "lucide-react-native/icons/lock";

/** A log that can only be read. */
export function LogRecord({ log }: { log: DailyLog }): ReactNode {
  const { t } = useTranslation();
  const nameOf = useMemberNames([log.createdBy]);
  const photos = usePhotosOf(log.id);
  const events = useTimeline(log.id);
  const notRecorded = t("dailyLogs.notRecorded");

  return (
    <Screen title={t("words.entity.dailyLog")} subtitle={formatWeekday(log.date)}>
      {log.status === "submitted" && (
        <Strip icon={Lock} text={t("dailyLogs.readOnly")} tone={tones.success} />
      )}
      <Page holds="cards">
        <Card>
          <Fact label={t("words.field.date")} value={formatDay(log.date)} />
          <Fact label={t("dailyLogs.author")} value={nameOf(log.createdBy)} />
          <Fact label={t("words.field.weather")} value={log.weather || notRecorded} />
        </Card>
        <Text role="heading" variant="section">
          {t("words.field.workforce")}
        </Text>
        <Card>
          {log.workforce.length > 0 ? (
            <Crews workforce={log.workforce} />
          ) : (
            <Text>{notRecorded}</Text>
          )}
        </Card>
        <Text role="heading" variant="section">
          {t("words.field.workDone")}
        </Text>
        <Card>
          <Text selectable>{log.workDone || notRecorded}</Text>
          <PhotoGrid photos={photos} />
        </Card>
        <Timeline events={events} />
      </Page>
    </Screen>
  );
}

function Crews({ workforce }: Pick<DailyLog, "workforce">): ReactNode {
  const { t } = useTranslation();
  const nameOf = useCrewNames(workforce);
  return (
    <>
      {workforce.map(({ companyId, count }) => (
        <View key={companyId} style={layout.line}>
          <Text style={layout.fill}>{nameOf(companyId)}</Text>
          <Text>{t("dailyLogs.people", { count })}</Text>
        </View>
      ))}
      <View style={layout.line}>
        <Text variant="row" style={layout.fill}>
          {t("dailyLogs.total")}
        </Text>
        <Text variant="row">{t("dailyLogs.people", { count: headcount(workforce) })}</Text>
      </View>
    </>
  );
}
