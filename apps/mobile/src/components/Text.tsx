import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { LARGEST_TEXT_SCALE, type } from "../theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  colour?: string;
  isCentred?: boolean;
}

export function Text({
  variant = "body",
  colour,
  isCentred,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = colour ?? type[variant].color;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[type[variant], { color }, isCentred && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
