import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { colours, layout } from "../theme";

const GROUNDS = { form: colours.surface, cards: colours.detailPage };

/** A scrolling column: a white form, or cards on grey. */
export function Page({
  holds = "form",
  children,
}: {
  holds?: keyof typeof GROUNDS;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      style={{ backgroundColor: GROUNDS[holds] }}
      contentContainerStyle={[layout.column, layout.padded, layout.stack]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
