import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colours, layout, radius, sizes } from "../theme";
import { Tappable } from "./Tappable";

const ICON_COLOURS = {
  plain: colours.secondaryText,
  header: colours.onPrimary,
  boxed: colours.primary,
  floating: colours.primary,
  main: colours.onPrimary,
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  look?: keyof typeof ICON_COLOURS;
  /** What it opens is in use, such as a filter. */
  isActive?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  look = "plain",
  isActive,
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[layout.centred, styles.plain, styles[look], isActive && styles.active]}
    >
      <Icon size={sizes.icon} color={isActive ? colours.primary : ICON_COLOURS[look]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plain: { width: sizes.target, height: sizes.target, borderRadius: radius.round },
  header: { backgroundColor: colours.onPrimaryFill },
  boxed: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    backgroundColor: colours.surface,
  },
  floating: {
    ...layout.floating,
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colours.surface,
  },
  main: {
    ...layout.floating,
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    backgroundColor: colours.primary,
  },
  active: { backgroundColor: colours.onPrimarySoft, borderColor: colours.primary },
});
