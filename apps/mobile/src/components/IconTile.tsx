import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, radius, sizes, tones, type Tone } from "../theme";

export function IconTile({
  icon: Icon,
  tone = tones.info,
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactNode {
  const borderColor = tone === tones.info ? colours.selectedBorder : colours.divider;
  return (
    <View style={[layout.centred, styles.tile, { backgroundColor: tone.fill, borderColor }]}>
      <Icon size={sizes.icon} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.tile, height: sizes.tile, borderWidth: 1, borderRadius: radius.control },
});
