import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProject } from "../providers/ProjectProvider";
import { colours, layout, sizes } from "../theme";
import { Header, HeaderTitle } from "./Header";
import { ProjectStrips } from "./ProjectStrips";
import { ScreenFrame, type ScreenProps } from "./Screen";
import { SyncStrip } from "./SyncStrip";
import { Tappable } from "./Tappable";

/** One of the project's tabs. Its header leads to the project list. */
export function TabScreen({
  actions,
  footer,
  children,
}: Pick<ScreenProps, "actions" | "footer" | "children">): ReactNode {
  const { t } = useTranslation();
  const { project } = useProject();
  const header = (
    <Header actions={actions}>
      <Tappable
        aria-label={t("projects.switch", { name: project.name })}
        onPress={() => router.dismissTo("/projects")}
        style={[layout.line, layout.shrink, { minHeight: sizes.target }]}
      >
        <HeaderTitle title={project.name} />
        <ChevronDown size={sizes.icon} color={colours.onPrimary} />
      </Tappable>
    </Header>
  );
  return (
    <ScreenFrame header={header} footer={footer} isTab>
      <SyncStrip />
      <ProjectStrips />
      {children}
    </ScreenFrame>
  );
}
