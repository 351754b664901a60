import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, layout, space } from "../theme";
import { BackButton, Header, HeaderTitle } from "./Header";
import { SyncStrip } from "./SyncStrip";

interface ScreenFrameProps {
  header: ReactNode;
  children: ReactNode;
  /** The buttons of the action bar. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean;
}

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
export function ScreenFrame({ header, children, footer, isTab }: ScreenFrameProps): ReactNode {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    // Android is edge to edge, so it no longer makes room for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {header}
      <View
        style={[
          layout.fill,
          { marginLeft: left, marginRight: right, marginBottom: isTab ? 0 : bottom },
        ]}
      >
        <View style={styles.content}>{children}</View>
        {Boolean(footer) && (
          <View style={styles.actionBar}>
            <View style={[layout.line, layout.column, styles.buttons]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** IconButtons with the header look. */
  actions?: ReactNode;
  footer?: ReactNode;
  hasSyncStrip?: boolean;
  children: ReactNode;
}

/** A pushed screen, with a back arrow. */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  hasSyncStrip = true,
  children,
}: ScreenProps): ReactNode {
  const header = (
    <Header actions={actions}>
      <BackButton />
      <HeaderTitle title={title} subtitle={subtitle} />
    </Header>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      {hasSyncStrip && <SyncStrip />}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.surface },
  content: { flex: 1, backgroundColor: colours.page },
  actionBar: { borderTopWidth: 1, borderColor: colours.divider },
  buttons: { paddingHorizontal: space.gutter, paddingVertical: space.m },
});
