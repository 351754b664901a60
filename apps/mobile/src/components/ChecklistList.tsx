import { dayIn, formatAreaPath, formatDay, seesWholeSite, type Checklist } from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useRows } from "../hooks/useRows";
import { useProject } from "../providers/ProjectProvider";
import { countResults, describeProgress } from "../services/checklists/answers";
import { matches } from "../services/matches";
import { dotted } from "../services/wording";
import { colours, space, tones } from "../theme";
import { EmptyState } from "./EmptyState";
import { Pill } from "./Pill";
import { PLAIN_LIST } from "./plainList";
import { Row } from "./Row";
import { SearchBar } from "./SearchBar";
import { SectionHeading } from "./SectionHeading";
import { Text } from "./Text";

/** The checklists that this person sees today: unfinished ones first, and the newest first. */
export function useChecklists(): Checklist[] | undefined {
  const { access } = useProject();
  const checklists = useRows("checklist");
  if (!seesWholeSite(access)) return [];
  const rank = ({ status }: Checklist): number => (status === "done" ? 1 : 0);
  return checklists && [...checklists].reverse().sort((a, b) => rank(a) - rank(b));
}

interface ChecklistListProps {
  checklists: Checklist[];
  chosenId?: string | null;
  onPress: (checklistId: string) => void;
}

export function ChecklistList({ checklists, chosenId, onPress }: ChecklistListProps): ReactNode {
  const { t } = useTranslation();
  const { areaTree, project, today } = useProject();
  const [search, setSearch] = useState("");
  const placeOf = ({ areaId }: Checklist): string =>
    formatAreaPath(areaTree.get(areaId)?.path ?? []);
  const found = checklists.filter((checklist) =>
    matches(`${checklist.name} ${placeOf(checklist)}`, search),
  );

  function row(checklist: Checklist): ReactNode {
    const isDone = checklist.status === "done";
    const count = countResults(checklist, "notOk");
    const startedOn = formatDay(dayIn(project.timeZone, new Date(checklist.createdAt)), today);
    return (
      <Row
        icon={isDone ? ClipboardCheck : ClipboardList}
        iconTone={isDone ? tones.success : tones.info}
        title={checklist.name}
        subtitle={placeOf(checklist)}
        trailing={
          count > 0 && <Pill text={t("checklists.notOkCount", { count })} tone={tones.danger} />
        }
        control={checklist.id === chosenId && <Check color={colours.primary} style={styles.tick} />}
        isSelected={checklist.id === chosenId}
        hasChevron={chosenId === undefined}
        onPress={() => onPress(checklist.id)}
      >
        <Text variant="meta">{dotted(startedOn, describeProgress(checklist))}</Text>
      </Row>
    );
  }

  return (
    <>
      <SearchBar label={t("checklists.search")} value={search} onChange={setSearch} />
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <>
            {item.status !== found[index - 1]?.status && (
              <SectionHeading title={t(`checklists.status.${item.status}`)} />
            )}
            {row(item)}
          </>
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} text={t("general.nothingFound")} />}
        {...PLAIN_LIST}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tick: { marginHorizontal: space.s },
});
