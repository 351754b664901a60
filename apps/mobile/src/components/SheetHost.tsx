import { createContext, use, useEffect, useId, useState, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Portal } from "react-native-paper";
import { layout } from "../theme";

interface OpenSheets {
  /** The one on top comes last. */
  ids: string[];
  change?: (from: (ids: string[]) => string[]) => void;
}

const OpenSheetsContext = createContext<OpenSheets>({ ids: [] });

/** Android ignores aria-modal, so TalkBack would press the buttons under a sheet. */
function hiddenIf(isCovered: boolean): ViewProps {
  return { importantForAccessibility: isCovered ? "no-hide-descendants" : "auto" };
}

/** Where sheets are drawn: over its children, and under the providers around it. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [ids, change] = useState<string[]>([]);

  return (
    <OpenSheetsContext value={{ ids, change }}>
      <Portal.Host>
        <View collapsable={false} style={layout.fill} {...hiddenIf(ids.length > 0)}>
          {children}
        </View>
      </Portal.Host>
    </OpenSheetsContext>
  );
}

/** Counts a sheet as open while it is mounted, and gives the props for its outermost view. */
export function useSheetLayer(): ViewProps {
  const id = useId();
  const { ids, change } = use(OpenSheetsContext);

  useEffect(() => {
    change?.((open) => [...open, id]);
    return () => change?.((open) => open.filter((other) => other !== id));
  }, [change, id]);

  return { "aria-modal": true, ...hiddenIf(ids.slice(0, -1).includes(id)) };
}
