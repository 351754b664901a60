import { formatDay, isActiveOn } from "@plumbmark/shared";
import Archive from "lucide-react-native/icons/archive";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProject } from "../providers/ProjectProvider";
import { tones } from "../theme";
import { Strip } from "./Strip";

/** Says when the project is read-only, and whom the person stands in for today. */
export function ProjectStrips(): ReactNode {
  const { t } = useTranslation();
  const { project, standing, today } = useProject();
  if (project.archived)
    return <Strip icon={Archive} text={t("projects.archivedStrip")} tone={tones.neutral} />;

  return standing.substitutions.map((substitution) => {
    const absent = standing.members.find(({ id }) => id === substitution.memberId);
    if (!absent?.active || !isActiveOn(substitution, today)) return null;
    const text = t("projects.standingIn", {
      name: absent.name,
      day: formatDay(substitution.to, today),
    });
    return <Strip key={substitution.id} icon={UserCheck} text={text} tone={tones.info} />;
  });
}
