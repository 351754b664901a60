import { formatInstant } from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import { formatDistanceStrict } from "date-fns";
import { router } from "expo-router";
import Footprints from "lucide-react-native/icons/footprints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Loading } from "../../components/EmptyState";
import { Pill } from "../../components/Pill";
import { PLAIN_LIST } from "../../components/plainList";
import { Row } from "../../components/Row";
import { TabScreen } from "../../components/TabScreen";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useMemberNames } from "../../hooks/useRows";
import { useProject } from "../../providers/ProjectProvider";
import { listWalks, type WalkSummary } from "../../services/siteWalks/walkList";
import { dotted } from "../../services/wording";
import { tones } from "../../theme";
import { StartButton, UnfinishedWalkButtons } from "./WalkButtons";

export function WalkListScreen(): ReactNode {
  const { t } = useTranslation();
  const { access, project, mayRecord } = useProject();
  const walks = useLocalQuery(["walks", project.id], (db) => listWalks(db, project.id));
  const nameOf = useMemberNames(walks?.map(({ createdBy }) => createdBy) ?? []);
  const unfinished = walks?.find(
    ({ endedAt, createdBy }) => endedAt === null && createdBy === access.memberId,
  );
  const buttons = unfinished ? <UnfinishedWalkButtons walk={unfinished} /> : <StartButton />;

  return (
    <TabScreen footer={walks && mayRecord && buttons}>
      {!walks && <Loading />}
      {walks?.length === 0 && <EmptyState icon={Footprints} text={t("siteWalks.empty")} />}
      {walks && walks.length > 0 && (
        <FlashList
          data={walks}
          keyExtractor={({ id }) => id}
          {...PLAIN_LIST}
          renderItem={({ item }) => <WalkRow walk={item} author={nameOf(item.createdBy)} />}
        />
      )}
    </TabScreen>
  );
}

function WalkRow({ walk, author }: { walk: WalkSummary; author: string }): ReactNode {
  const { t } = useTranslation();
  const { project, today, home } = useProject();
  const { startedAt, endedAt } = walk;
  return (
    <Row
      icon={Footprints}
      title={formatInstant(startedAt, project.timeZone, today)}
      subtitle={dotted(
        author,
        t("siteWalks.recordings", { count: walk.recordings.length }),
        endedAt && formatDistanceStrict(endedAt, startedAt),
      )}
      trailing={!endedAt && <Pill text={t("siteWalks.unfinished")} tone={tones.warning} />}
      onPress={() => router.push(`${home}/walks/${walk.id}`)}
    />
  );
}
