import { seesWholeSite } from "@plumbmark/shared";
import { Tabs } from "expo-router/js-tabs";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Footprints from "lucide-react-native/icons/footprints";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Menu from "lucide-react-native/icons/menu";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useProject } from "../../providers/ProjectProvider";
import { colours, sizes, type } from "../../theme";

const TABS = [
  { route: "index", name: "drawings", Icon: MapIcon, isForContractors: true },
  { route: "tasks", name: "tasks", Icon: MapPin, isForContractors: true },
  { route: "checklists", name: "checklists", Icon: ClipboardCheck, isForContractors: false },
  { route: "walks", name: "walks", Icon: Footprints, isForContractors: false },
  { route: "more", name: "more", Icon: Menu, isForContractors: true },
] as const;

export function ProjectTabs(): ReactNode {
  const { t } = useTranslation();
  const { access } = useProject();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.primary,
        tabBarInactiveTintColor: colours.secondaryText,
        // The bar keeps its height, so a larger label would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: type.pill.fontSize, fontWeight: "500" },
        tabBarStyle: {
          height: sizes.thumbnail + insets.bottom,
          borderTopColor: colours.divider,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ route, name, Icon, isForContractors }) => (
        <Tabs.Protected key={route} guard={isForContractors || seesWholeSite(access)}>
          <Tabs.Screen
            name={route}
            options={{
              title: t(`projects.tabs.${name}`),
              tabBarIcon: ({ color }) => <Icon color={color} />,
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
