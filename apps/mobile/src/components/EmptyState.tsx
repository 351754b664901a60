import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colours, layout, sizes, space } from "../theme";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  text: string;
  /** The button that ends the emptiness. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, text, children }: EmptyStateProps): ReactNode {
  return (
    <View style={[layout.centred, layout.column, styles.state]}>
      <Icon size={sizes.largeIcon} strokeWidth={1.5} color={colours.faint} />
      <Text variant="row" colour={colours.secondaryText} isCentred>
        {text}
      </Text>
      {children}
    </View>
  );
}

export function Loading({ text }: { text?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.centred, styles.state]}>
      <ActivityIndicator size="large" color={colours.primary} aria-label={t("general.loading")} />
      {Boolean(text) && (
        <Text colour={colours.secondaryText} isCentred>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, gap: space.gutter, padding: space.xl } });
