import { seesWholeSite } from "@plumbmark/shared";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listCheckedAreaIds } from "../db/checklists";
import { useProject } from "../providers/ProjectProvider";
import { colours, sizes } from "../theme";
import { useLocalQuery } from "./useLocalQuery";

/** Gives the tick of an area with a finished checklist, and nothing for any other. */
export function useChecklistTicks(): (areaId: string) => ReactNode {
  const { t } = useTranslation();
  const { project, access } = useProject();
  const areaIds = useLocalQuery(["checkedAreas", project.id], (db) =>
    listCheckedAreaIds(db, project.id),
  );
  const checked = new Set(seesWholeSite(access) ? areaIds : []);

  return function tickOf(areaId) {
    if (!checked.has(areaId)) return null;
    return (
      <View role="img" accessible aria-label={t("checklists.tick")}>
        <CircleCheck size={sizes.icon} color={colours.success} />
      </View>
    );
  };
}
