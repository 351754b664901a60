import { AREA_KINDS, mapLayerFields } from "@plumbmark/shared";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Layers from "lucide-react-native/icons/layers";
import ListTree from "lucide-react-native/icons/list-tree";
import MailWarning from "lucide-react-native/icons/mail-warning";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Pill";
import { useRows } from "../../hooks/useRows";
import { useFailedMails } from "../../hooks/useServerQuery";
import { useProject } from "../../providers/ProjectProvider";
import { dotted } from "../../services/wording";
import { tones } from "../../theme";
import { LinkRow } from "./LinkRow";

/** The rows that only an admin has. */
export function SetupRows(): ReactNode {
  const { t } = useTranslation();
  const { areas } = useProject();
  const drawings = useRows("drawing");
  const templates = useRows("checklistTemplate");
  const layers = useRows("mapLayer");
  const failedMails = useFailedMails().data?.mails.length ?? 0;

  const areaCounts = AREA_KINDS.map((kind) => {
    const count = areas.filter((area) => area.kind === kind).length;
    return count > 0 && t(`more.areas.${kind}`, { count });
  });
  const layerCounts = mapLayerFields.shape.kind.options.map((kind) => {
    const count = layers?.filter((layer) => layer.kind === kind).length ?? 0;
    return count > 0 && t(`more.layers.${kind}`, { count });
  });

  return (
    <>
      <LinkRow
        to="areas"
        icon={ListTree}
        title={t("admin.areas.title")}
        subtitle={dotted(...areaCounts) || t("more.noneYet")}
      />
      <LinkRow
        to="drawings"
        icon={MapIcon}
        title={t("drawings.manage")}
        subtitle={drawings && t("drawings.count", { count: drawings.length })}
      />
      <LinkRow
        to="templates"
        icon={ClipboardList}
        title={t("more.templates.title")}
        subtitle={templates && t("more.templates.count", { count: templates.length })}
      />
      <LinkRow
        to="layers"
        icon={Layers}
        title={t("more.layers.title")}
        subtitle={layers && (dotted(...layerCounts) || t("more.noneYet"))}
      />
      <LinkRow
        to="failed-mail"
        icon={MailWarning}
        title={t("admin.failedMail.title")}
        subtitle={t("more.failedMail.hint")}
        trailing={
          failedMails > 0 && (
            <Pill text={t("more.failedMail.count", { count: failedMails })} tone={tones.danger} />
          )
        }
      />
    </>
  );
}
