import type { Member } from "@plumbmark/shared";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import HardHat from "lucide-react-native/icons/hard-hat";
import Mail from "lucide-react-native/icons/mail";
import SearchX from "lucide-react-native/icons/search-x";
import UserCheck from "lucide-react-native/icons/user-check";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Loading } from "../../../components/EmptyState";
import { PLAIN_LIST } from "../../../components/plainList";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SearchBar } from "../../../components/SearchBar";
import { SectionHeading } from "../../../components/SectionHeading";
import { useMemberCount } from "../../../hooks/useMemberCount";
import { useInvitations } from "../../../hooks/useServerQuery";
import { useSubstituteCount } from "../../../hooks/useSubstituteCount";
import { useProject } from "../../../providers/ProjectProvider";
import { InviteButton } from "./InviteButton";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { useMembers } from "./useMembers";

const FIRST_PAGE = 50;

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { maySetUp } = useProject();
  const [query, setQuery] = useState({ search: "", limit: FIRST_PAGE });
  const { search, limit } = useDeferredValue(query);
  const members = useMembers({ search, limit });
  const [opened, setOpened] = useState<Member | null>(null);

  function showMore(): void {
    if (members?.length === limit) setQuery((latest) => ({ ...latest, limit: limit * 2 }));
  }

  return (
    <Screen title={t("admin.members.title")} footer={maySetUp && <InviteButton />}>
      <SearchBar
        label={t("admin.members.search")}
        value={query.search}
        onChange={(typed) => setQuery({ search: typed, limit: FIRST_PAGE })}
      />
      <FlashList
        key={search}
        testID="members"
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemberRow member={item} onPress={maySetUp ? () => setOpened(item) : undefined} />
        )}
        onEndReached={showMore}
        ListHeaderComponent={search === "" ? <PeopleLinks /> : null}
        ListEmptyComponent={
          members ? <EmptyState icon={SearchX} text={t("general.nothingFound")} /> : <Loading />
        }
        {...PLAIN_LIST}
      />
      {opened && <MemberSheet member={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

function PeopleLinks(): ReactNode {
  const { t } = useTranslation();
  const { companies, home, maySetUp } = useProject();
  const substitutes = useSubstituteCount();
  const count = useMemberCount();
  const { data, error } = useInvitations(maySetUp);
  const waiting = data && t("admin.invitations.count", { count: data.invitations.length });

  return (
    <>
      {maySetUp && (
        <Row
          icon={Mail}
          title={t("admin.invitations.title")}
          subtitle={error ? t("admin.invitations.needsConnection") : waiting}
          onPress={() => router.push(`${home}/members/invitations`)}
        />
      )}
      <Row
        icon={HardHat}
        title={t("admin.companies.title")}
        subtitle={t("admin.companies.count", { count: companies.length })}
        onPress={() => router.push(`${home}/companies`)}
      />
      <Row
        icon={UserCheck}
        title={t("admin.substitutes.title")}
        subtitle={t("admin.substitutes.count", { count: substitutes })}
        onPress={() => router.push(`${home}/substitutes`)}
      />
      <SectionHeading
        title={t("admin.members.heading")}
        note={count ? t("admin.members.active", { count }) : undefined}
      />
    </>
  );
}
