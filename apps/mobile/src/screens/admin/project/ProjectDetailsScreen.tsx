import { formatDay, isAdmin } from "@plumbmark/shared";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { Page } from "../../../components/Page";
import { ProjectStrips } from "../../../components/ProjectStrips";
import { Screen } from "../../../components/Screen";
import { useAction } from "../../../hooks/useAction";
import { useEdit } from "../../../hooks/useEdit";
import { useProject } from "../../../providers/ProjectProvider";
import { ProjectForm } from "./ProjectForm";

export function ProjectDetailsScreen(): ReactNode {
  return useProject().maySetUp ? <ProjectForm /> : <ProjectFacts />;
}

function ProjectFacts(): ReactNode {
  const { t } = useTranslation();
  const { project, access } = useProject();
  const edit = useEdit();
  const reopen = useAction(() =>
    edit((editor) => editor.update("project", project, { archived: false })),
  );
  const { name, address, timeZone, handoverDate } = project;

  return (
    <Screen
      title={t("admin.project.title")}
      footer={
        isAdmin(access) && (
          <Button
            label={t("admin.project.reopen")}
            icon={ArchiveRestore}
            onPress={reopen.run}
            grows
          />
        )
      }
    >
      <ProjectStrips />
      <Page holds="cards">
        <Card>
          <Fact label={t("words.field.name")} value={name} />
          <Fact label={t("words.field.address")} value={address} />
          <Fact label={t("words.field.timeZone")} value={timeZone.replaceAll("_", " ")} />
          <Fact
            label={t("admin.project.handover")}
            value={handoverDate ? formatDay(handoverDate) : t("admin.project.noHandover")}
          />
        </Card>
      </Page>
    </Screen>
  );
}
