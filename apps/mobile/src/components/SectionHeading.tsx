import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, sizes, space } from "../theme";
import { Text } from "./Text";

interface SectionHeadingProps {
  title: string;
  /** A count, at the far end. */
  note?: string;
  children?: ReactNode;
}

/** Stands over full-width rows. Inside a Page, a Text of the "section" variant does. */
export function SectionHeading({ title, note, children }: SectionHeadingProps): ReactNode {
  return (
    <View style={[layout.line, styles.heading]}>
      <Text role="heading" variant="section" style={layout.fill}>
        {title}
      </Text>
      {Boolean(note) && <Text variant="meta">{note}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.tile,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.page,
  },
});
