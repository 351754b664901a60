import type { MarkupShape } from "@plumbmark/shared";
import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import MoveUpRight from "lucide-react-native/icons/move-up-right";
import PenLine from "lucide-react-native/icons/pen-line";
import Type from "lucide-react-native/icons/type";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { colours, layout, radius, sizes, space } from "../../theme";

type Tool = MarkupShape["tool"];

const TOOLS: { name: Tool; icon: LucideIcon }[] = [
  { name: "pen", icon: PenLine },
  { name: "arrow", icon: MoveUpRight },
  { name: "circle", icon: Circle },
  { name: "text", icon: Type },
];

export function MarkupTools({
  tool,
  onChoose,
  onUndo,
}: {
  tool: Tool;
  onChoose: (tool: Tool) => void;
  onUndo: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={[layout.line, layout.column]}>
        {TOOLS.map(({ name, icon }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`photos.tool.${name}`)}
            isChosen={name === tool}
            onPress={() => onChoose(name)}
          />
        ))}
        <ToolButton icon={Undo2} label={t("photos.undo")} onPress={onUndo} />
      </View>
    </View>
  );
}

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  isChosen?: boolean;
  onPress: () => void;
}

function ToolButton({ icon: Icon, label, isChosen, onPress }: ToolButtonProps): ReactNode {
  const colour = isChosen ? colours.primary : colours.secondaryText;
  return (
    <Tappable
      aria-selected={isChosen}
      onPress={onPress}
      style={[layout.centred, styles.tool, isChosen && styles.chosen]}
    >
      <Icon color={colour} />
      <Text variant="pill" colour={colour}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    backgroundColor: colours.surface,
  },
  tool: {
    flex: 1,
    gap: 2,
    minHeight: sizes.thumbnail,
    borderWidth: 1,
    borderColor: colours.clear,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colours.selectedBorder, backgroundColor: colours.selected },
});
