import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, space } from "../theme";
import { SearchField } from "./fields/SearchField";

interface SearchBarProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

/** A search field that spans the screen, over a list. */
export function SearchBar(props: SearchBarProps): ReactNode {
  return (
    <View style={[layout.line, styles.bar]}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
});
