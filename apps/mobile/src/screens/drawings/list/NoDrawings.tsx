import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { useProject } from "../../../providers/ProjectProvider";

export function NoDrawings(): ReactNode {
  const { t } = useTranslation();
  const { maySetUp } = useProject();
  return (
    <EmptyState icon={MapIcon} text={t(maySetUp ? "drawings.emptyForAdmin" : "drawings.empty")} />
  );
}
