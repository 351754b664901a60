import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, layout, radius, sizes, space } from "../../theme";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

interface FieldButtonProps {
  label: string;
  /** Undefined while nothing is chosen. */
  text: string | undefined;
  onPress: () => void;
}

/** A field that opens a picker. Several of them share a `layout.wrap` line by their widths. */
export function FieldButton({ label, text, onPress }: FieldButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={[styles.field, text !== undefined && styles.filled]}
    >
      <View style={layout.shrink}>
        <Text
          variant={text === undefined ? "row" : "meta"}
          colour={colours.secondaryText}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {text !== undefined && (
          <Text variant="row" numberOfLines={1}>
            {text}
          </Text>
        )}
      </View>
      <ChevronDown size={sizes.smallIcon} color={colours.primary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    maxWidth: "100%",
    minHeight: sizes.field,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  filled: { borderColor: colours.selectedBorder, backgroundColor: colours.selected },
  label: { fontWeight: "400" },
});
