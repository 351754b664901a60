import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, sizes, space, type Tone } from "../theme";
import { IconTile } from "./IconTile";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** In place of the icon: a thumbnail or a tick box. */
  leading?: ReactNode;
  /** A pill or a count. */
  trailing?: ReactNode;
  /** A control of its own at the far end, in place of the chevron. */
  control?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** How many levels it stands in, in a tree. */
  depth?: number;
  isSelected?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, icon, control, depth = 0, isSelected, onPress } = props;
  const { hasChevron = onPress !== undefined && !control } = props;
  const content = (
    <View
      style={[
        styles.content,
        { paddingLeft: space.gutter * (1 + depth) },
        !control && styles.padded,
      ]}
    >
      {icon && <IconTile icon={icon} tone={props.iconTone} />}
      {props.leading}
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="meta">{subtitle}</Text>}
        {props.children}
      </View>
      {props.trailing}
      {hasChevron && <ChevronRight size={sizes.icon} color={colours.secondaryText} />}
    </View>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <View style={layout.fill}>
        {onPress ? (
          <Tappable onPress={onPress} onLongPress={props.onLongPress} aria-selected={isSelected}>
            {content}
          </Tappable>
        ) : (
          content
        )}
      </View>
      {Boolean(control) && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
  selected: { backgroundColor: colours.selected },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    minHeight: sizes.field,
    paddingVertical: space.m,
  },
  padded: { paddingRight: space.gutter },
  texts: { flex: 1, gap: 1 },
  control: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs },
});
