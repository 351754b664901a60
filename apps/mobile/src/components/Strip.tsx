import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, radius, sizes, space, type Tone } from "../theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface StripProps {
  icon: LucideIcon;
  text: string;
  tone: Tone;
  onPress?: () => void;
  /** Sits in a page or a card, instead of spanning the screen. */
  isBoxed?: boolean;
}

/** One tinted line that has something to say. */
export function Strip({ icon: Icon, text, tone, onPress, isBoxed }: StripProps): ReactNode {
  const line = (
    <View
      style={[
        layout.line,
        styles.strip,
        isBoxed ? styles.boxed : styles.spanning,
        { backgroundColor: tone.fill },
      ]}
    >
      <Icon size={sizes.icon} color={tone.text} />
      <Text variant="label" colour={tone.text} style={layout.fill}>
        {text}
      </Text>
      {onPress && <ChevronRight size={sizes.smallIcon} color={tone.text} />}
    </View>
  );
  return onPress ? <Tappable onPress={onPress}>{line}</Tappable> : line;
}

const styles = StyleSheet.create({
  strip: { minHeight: sizes.target, paddingVertical: space.s },
  spanning: { paddingHorizontal: space.gutter, borderBottomWidth: 1, borderColor: colours.divider },
  boxed: { paddingHorizontal: space.m, borderRadius: radius.control },
});
