import Archive from "lucide-react-native/icons/archive";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { useEdit } from "../../../hooks/useEdit";
import { useProject } from "../../../providers/ProjectProvider";

export function ArchiveButton({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const edit = useEdit();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        label={t(hasUnsavedChanges ? "admin.project.saveFirst" : "admin.project.archive")}
        isDisabled={hasUnsavedChanges}
        look="danger"
        icon={Archive}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t("admin.project.archiveTitle")}
          text={t("admin.project.archiveText")}
          confirmLabel={t("admin.project.confirmArchive")}
          onConfirm={() => edit((editor) => editor.update("project", project, { archived: true }))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
