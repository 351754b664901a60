import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colours, layout, radius, sizes, space, tones } from "../theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const LOOKS = {
  primary: { text: colours.onPrimary, fill: colours.primary, border: colours.primary },
  secondary: { ...tones.info, border: colours.selectedBorder },
  outline: { text: colours.primary, fill: colours.surface, border: colours.inputBorder },
  danger: { ...tones.danger, border: colours.dangerFill },
  plain: { text: colours.primary, fill: colours.clear, border: colours.clear },
};
const DISABLED_LOOK = {
  text: colours.secondaryText,
  fill: colours.divider,
  border: colours.divider,
};

export type ButtonLook = keyof typeof LOOKS;

interface ButtonProps {
  /** On a disabled button it says why. */
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of its line. */
  grows?: boolean;
}

/** Paper's own button cuts a long label short. This one wraps it. */
export function Button({
  label,
  onPress,
  look = "primary",
  icon: Icon,
  isBusy,
  isDisabled,
  grows,
}: ButtonProps): ReactNode {
  const { text, fill, border } = isDisabled ? DISABLED_LOOK : LOOKS[look];
  return (
    <Tappable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        layout.line,
        styles.button,
        grows && styles.grows,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        Icon && <Icon size={sizes.icon} color={text} />
      )}
      <Text variant="row" colour={text} isCentred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  grows: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, fontWeight: "600" },
});
