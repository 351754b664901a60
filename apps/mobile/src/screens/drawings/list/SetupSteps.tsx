import { router } from "expo-router";
import HardHat from "lucide-react-native/icons/hard-hat";
import ListTree from "lucide-react-native/icons/list-tree";
import MapIcon from "lucide-react-native/icons/map";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { SectionHeading } from "../../../components/SectionHeading";
import { useMemberCount } from "../../../hooks/useMemberCount";
import { useRemembered } from "../../../hooks/useRemembered";
import { useInvitations } from "../../../hooks/useServerQuery";
import { useProject } from "../../../providers/ProjectProvider";

const hiddenSchema = z.boolean();

interface SetupStepsProps {
  hasDrawings: boolean;
  onAddDrawings: () => void;
}

/** What a new project still lacks. It goes by itself when all is done. */
export function SetupSteps({ hasDrawings, onAddDrawings }: SetupStepsProps): ReactNode {
  const { t } = useTranslation();
  const { project, companies, areas, home } = useProject();
  const [isHidden, setHidden] = useRemembered({
    key: `setupHidden/${project.id}`,
    schema: hiddenSchema,
  });
  const memberCount = useMemberCount();
  const invited = useInvitations(memberCount === 1);
  if (isHidden !== null || memberCount === undefined) return null;

  const hasPeople = memberCount > 1 || Boolean(invited.data?.invitations.length);
  const steps = [
    {
      name: "companies",
      icon: HardHat,
      isDone: companies.length > 1,
      start: () => router.push(`${home}/companies`),
    },
    {
      name: "areas",
      icon: ListTree,
      isDone: areas.length > 0,
      start: () => router.push(`${home}/areas`),
    },
    { name: "drawings", icon: MapIcon, isDone: hasDrawings, start: onAddDrawings },
    {
      name: "people",
      icon: UserPlus,
      isDone: hasPeople,
      start: () => router.push(`${home}/members/invite`),
    },
  ] as const;
  const left = steps.filter(({ isDone }) => !isDone);
  if (left.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={t("drawings.setup.title")}
        note={t("drawings.setup.progress", {
          done: steps.length - left.length,
          total: steps.length,
        })}
      >
        <IconButton icon={X} label={t("drawings.setup.hide")} onPress={() => setHidden(true)} />
      </SectionHeading>
      {left.map(({ name, icon, start }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`drawings.setup.${name}.title`)}
          subtitle={t(`drawings.setup.${name}.hint`)}
          onPress={start}
        />
      ))}
    </>
  );
}
