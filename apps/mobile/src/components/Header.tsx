import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, layout, sizes, space } from "../theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** A screen that a link opened has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The blue bar, up to the screen's top edge. */
export function Header({
  children,
  actions,
}: {
  children: ReactNode;
  actions?: ReactNode;
}): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style="light" />
      <View style={[layout.line, styles.bar]}>
        <View style={styles.leading}>{children}</View>
        {actions}
      </View>
    </View>
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tappable aria-label={t("general.back")} onPress={goBack} style={[layout.centred, styles.back]}>
      <ArrowLeft color={colours.onPrimary} />
    </Tappable>
  );
}

export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={layout.shrink}>
      <Text role="heading" variant="title" colour={colours.onPrimary} numberOfLines={1}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="meta" colour={colours.onPrimarySoft} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colours.primary },
  bar: { minHeight: sizes.thumbnail, paddingLeft: space.gutter, paddingRight: space.m },
  leading: { flex: 1, flexDirection: "row", alignItems: "center" },
  back: { width: sizes.target, height: sizes.target, marginLeft: -space.m, marginRight: space.xs },
});
