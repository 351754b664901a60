import { PIN, PIN_SYMBOLS, STATUS_COLOURS, type TaskStatus } from "@plumbmark/shared";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { colours } from "../theme";

export function Pin({ status }: { status: TaskStatus }): ReactNode {
  return (
    <Svg width={PIN.width} height={PIN.height}>
      <Path
        d={PIN.outline}
        fill={STATUS_COLOURS[status].pin}
        stroke={colours.surface}
        strokeWidth={2}
      />
      <Path
        d={PIN_SYMBOLS[status]}
        fill="none"
        stroke={colours.surface}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
