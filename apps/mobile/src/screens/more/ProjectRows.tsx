import { formatDay } from "@plumbmark/shared";
import Building2 from "lucide-react-native/icons/building-2";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listRestorable } from "../../db/deletedRows";
import { useMemberCount } from "../../hooks/useMemberCount";
import { useSubstituteCount } from "../../hooks/useSubstituteCount";
import { useTaskQuery } from "../../hooks/useTaskQuery";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { LinkRow } from "./LinkRow";

export function DetailsRow(): ReactNode {
  const { t } = useTranslation();
  const { handoverDate, archived } = useProject().project;
  const handover = handoverDate
    ? t("more.handover", { day: formatDay(handoverDate) })
    : t("admin.project.noHandover");
  return (
    <LinkRow
      to="details"
      icon={Building2}
      title={t("admin.project.title")}
      subtitle={dotted(archived && t("projects.archived"), handover)}
    />
  );
}

export function MembersRow(): ReactNode {
  const { t } = useTranslation();
  const { companies } = useProject();
  const members = useMemberCount();
  const substitutes = useSubstituteCount();
  const counts = dotted(
    members !== undefined && t("admin.members.count", { count: members }),
    t("admin.companies.count", { count: companies.length }),
    substitutes > 0 && t("admin.substitutes.count", { count: substitutes }),
  );
  return <LinkRow to="members" icon={Users} title={t("admin.members.title")} subtitle={counts} />;
}

export function DeletedItemsRow(): ReactNode {
  const { t } = useTranslation();
  const count = useTaskQuery(
    ["restorableCount"],
    async (db, scope) => (await listRestorable(db, scope)).length,
  );
  return (
    <LinkRow
      to="deleted"
      icon={Trash}
      title={t("admin.deleted.title")}
      subtitle={count === undefined ? undefined : t("more.restorable", { count })}
    />
  );
}
