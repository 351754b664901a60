import { router, useFocusEffect, usePathname } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState, Loading } from "../../components/EmptyState";
import { Header, HeaderTitle } from "../../components/Header";
import { ScreenFrame } from "../../components/Screen";
import { ScreenStack } from "../../components/ScreenStack";
import { listMemos, writeMemo } from "../../db/memos";
import { findProjectBasics, lastProjectMemo, type ProjectBasics } from "../../db/projects";
import { getPull } from "../../db/pulls";
import { useShowError } from "../../hooks/useAction";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { useSignal } from "../../hooks/useSignal";
import { showTaskEditor } from "../../hooks/useTaskEditor";
import { useAccount } from "../../providers/AccountProvider";
import { ProjectProvider } from "../../providers/ProjectProvider";
import { taskFormMemo } from "../../services/tasks/taskForm";

export function ProjectLayout({ projectId }: { projectId: string }): ReactNode {
  const { sync, user } = useAccount();
  const shown = useRef<ProjectBasics | null>(null);
  const found = useLocalQuery(
    ["projectBasics", projectId],
    async (db) => {
      const pull = await getPull(db, projectId);
      const isDownloaded = Boolean(pull?.completedAt) && !pull?.isRestarting;
      return {
        isDownloaded,
        basics: await findProjectBasics(db, projectId, user.id, shown.current),
      };
    },
    { topic: "pulls" },
  );
  useEffect(() => {
    shown.current = found?.basics ?? null;
  }, [found]);
  useFocusEffect(useCallback(() => sync.openProject(projectId), [sync, projectId]));

  if (!found) return null;
  if (!found.basics) return <ProjectNotReady isDownloaded={found.isDownloaded} />;
  return (
    <ProjectProvider basics={found.basics}>
      <ScreenStack />
      <CarryOn projectId={projectId} />
    </ProjectProvider>
  );
}

/** Makes this the project that the app opens on, and reopens a task that was left half recorded. */
function CarryOn({ projectId }: { projectId: string }): null {
  const { db } = useAccount().database;
  const showError = useShowError();
  const [startsInEditor] = useState(usePathname().endsWith("/edit"));

  useEffect(() => {
    async function carryOn(): Promise<void> {
      await writeMemo(db, lastProjectMemo, projectId);
      const unsaved = startsInEditor ? [] : await listMemos(db, taskFormMemo(projectId));
      for (const { taskId } of unsaved) showTaskEditor(projectId, taskId);
    }
    carryOn().catch(showError);
  }, [db, projectId, showError, startsInEditor]);

  return null;
}

function ProjectNotReady({ isDownloaded }: { isDownloaded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { problem } = useSignal(useAccount().sync.status);

  return (
    <ScreenFrame
      header={
        <Header>
          <HeaderTitle title={t("words.entity.project")} />
        </Header>
      }
      footer={
        <Button
          label={t("projects.all")}
          look="outline"
          onPress={() => router.dismissTo("/projects")}
          grows
        />
      }
    >
      {isDownloaded && <EmptyState icon={Lock} text={t("projects.noAccess")} />}
      {!isDownloaded && problem && (
        <EmptyState
          icon={CloudOff}
          text={`${t(`sync.error.${problem}`)} ${t("projects.needsSignal")}`}
        />
      )}
      {!isDownloaded && !problem && <Loading text={t("projects.downloading")} />}
    </ScreenFrame>
  );
}
