import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { colours, LARGEST_TEXT_SCALE, layout, radius, sizes, space, type } from "../../theme";
import { IconButton } from "../IconButton";
import { useTypedText } from "./useTypedText";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

/** Takes the free width of its line. */
export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const typed = useTypedText(value, onChange);
  return (
    <View style={[layout.line, styles.box]}>
      <Search size={sizes.icon} color={colours.secondaryText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondaryText}
        {...typed}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton icon={X} label={t("general.clearSearch")} onPress={() => onChange("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.control,
    paddingLeft: space.m,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    fontSize: type.row.fontSize,
    color: colours.text,
  },
});
