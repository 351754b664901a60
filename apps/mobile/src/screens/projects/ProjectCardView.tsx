import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Building2 from "lucide-react-native/icons/building-2";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OpenCountPill, Pill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import type { ProjectCard } from "../../db/projectCards";
import { useNow } from "../../hooks/useNow";
import { describeWaiting, timeAgo } from "../../services/wording";
import { colours, layout, radius, sizes, space, tones } from "../../theme";

export function ProjectCardView({ card }: { card: ProjectCard }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { project, syncedAt } = card;
  const work = describeWaiting(card.unsent);

  return (
    <Tappable onPress={() => router.push(`/projects/${project.id}`)} style={styles.card}>
      <Row
        icon={project.archived ? Archive : Building2}
        iconTone={project.archived ? tones.neutral : tones.info}
        title={project.name}
        subtitle={project.address}
        hasChevron
      />
      <View style={[layout.line, styles.foot]}>
        <RefreshCw size={sizes.smallIcon} color={colours.secondaryText} />
        <Text variant="meta" style={layout.fill}>
          {syncedAt
            ? t("projects.synced", { when: timeAgo(syncedAt, now) })
            : t("projects.notDownloaded")}
          {work !== "" && (
            <Text
              variant="pill"
              colour={colours.warning}
            >{` · ${t("sync.waitingCount", { work })}`}</Text>
          )}
        </Text>
        {project.archived ? (
          <Pill text={t("projects.readOnly")} tone={tones.neutral} />
        ) : (
          <OpenCountPill count={card.openTaskCount} />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  foot: { minHeight: sizes.target, paddingHorizontal: space.gutter },
});
