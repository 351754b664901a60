import { PIN } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { Overlay } from "../../../components/Overlay";
import { Pin } from "../../../components/Pin";
import { Text } from "../../../components/Text";
import { layout } from "../../../theme";

/** A pin that stays in the middle while the sheet moves under it. Its children are buttons. */
export function Placing({ hint, children }: { hint: string; children: ReactNode }): ReactNode {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, layout.centred, styles.pin]}>
        <Pin status="open" />
      </View>
      <Overlay>
        <Card isFloating>
          <Text>{hint}</Text>
          <View style={layout.line}>{children}</View>
        </Card>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({ pin: { paddingBottom: PIN.height, pointerEvents: "none" } });
