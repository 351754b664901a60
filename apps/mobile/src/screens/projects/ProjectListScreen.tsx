import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import Building2 from "lucide-react-native/icons/building-2";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Link from "lucide-react-native/icons/link";
import LogOut from "lucide-react-native/icons/log-out";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState, Loading } from "../../components/EmptyState";
import { Header, HeaderTitle } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Page } from "../../components/Page";
import { ScreenFrame } from "../../components/Screen";
import { SignOutSheet } from "../../components/SignOutSheet";
import { SyncStrip } from "../../components/SyncStrip";
import { Text } from "../../components/Text";
import { readMemo } from "../../db/memos";
import { canCreateProjectsMemo, listProjectCards } from "../../db/projectCards";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useAccount } from "../../providers/AccountProvider";
import { ApiError } from "../../services/http";
import { refreshProjectList } from "../../services/projectList";
import { ProjectCardView } from "./ProjectCardView";

const REFRESH_INTERVAL_MS = 30_000;

export function ProjectListScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [isSigningOut, setSigningOut] = useState(false);
  const canCreate =
    useLocalQuery(["canCreateProjects"], (db) => readMemo(db, canCreateProjectsMemo)) ??
    user.canCreateProjects;
  const actions = (
    <>
      <IconButton
        icon={Link}
        label={t("account.link.title")}
        look="header"
        onPress={() => router.push("/paste-link")}
      />
      <IconButton
        icon={LogOut}
        label={t("account.signOut.label")}
        look="header"
        onPress={() => setSigningOut(true)}
      />
    </>
  );

  return (
    <ScreenFrame
      header={
        <Header actions={actions}>
          <HeaderTitle title={t("projects.title")} />
        </Header>
      }
      footer={
        canCreate && (
          <Button
            icon={Plus}
            label={t("projects.new")}
            onPress={() => router.push("/projects/new")}
            grows
          />
        )
      }
    >
      <SyncStrip />
      <ProjectCards />
      {isSigningOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </ScreenFrame>
  );
}

function ProjectCards(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { device, user } = account;
  const list = useQuery({
    queryKey: ["projectList"],
    queryFn: () => refreshProjectList(account),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const isFresh = list.isSuccess;
  const cards = useLocalQuery(
    ["projectCards", isFresh],
    (db) => listProjectCards(db, user.id, device.clock.now(), isFresh),
    {
      topic: "pulls",
      keepsPrevious: true,
    },
  );

  if (list.data === 0) return <EmptyState icon={Building2} text={t("projects.empty")} />;
  if (cards?.length === 0 && list.error) {
    return (
      <EmptyState
        icon={CloudOff}
        text={list.error instanceof ApiError ? list.error.message : t("sync.error.appFault")}
      >
        <Button
          label={t("general.tryAgain")}
          look="secondary"
          onPress={() => void list.refetch()}
        />
      </EmptyState>
    );
  }
  if (!cards?.length) return <Loading />;

  const running = cards.filter(({ project }) => !project.archived);
  const archived = cards.filter(({ project }) => project.archived);
  return (
    <Page holds="cards">
      {running.map((card) => (
        <ProjectCardView key={card.project.id} card={card} />
      ))}
      {archived.length > 0 && (
        <Text role="heading" variant="section">
          {t("projects.archived")}
        </Text>
      )}
      {archived.map((card) => (
        <ProjectCardView key={card.project.id} card={card} />
      ))}
    </Page>
  );
}
