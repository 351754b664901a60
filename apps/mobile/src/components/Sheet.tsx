import { useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, layout, radius, space } from "../theme";
import { IconButton } from "./IconButton";
import { useSheetLayer } from "./SheetHost";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** Its children are full-width rows, so it adds no padding. */
  holdsRows?: boolean;
}

/** Open while mounted. It is a portal, since a native Modal can freeze iOS during navigation. */
export function Sheet(props: SheetProps): ReactNode {
  // A portal lies over the whole stack, so it would also cover a screen that a link opens.
  return useIsFocused() && <ShownSheet {...props} />;
}

function ShownSheet({ title, onClose, children, footer, holdsRows }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const layer = useSheetLayer();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        {...layer}
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[layout.column, styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={[layout.line, styles.top]}>
            <Text role="heading" variant="title" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t("general.close")} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!holdsRows && [layout.stack, styles.padded]}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={[layout.line, styles.padded]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colours.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  top: { paddingLeft: space.gutter, paddingRight: space.xs, paddingVertical: space.s },
  padded: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.m },
});
