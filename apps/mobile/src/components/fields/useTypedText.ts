import { useState } from "react";

interface TypedText {
  value: string | undefined;
  onChangeText: (text: string) => void;
}

/**
 * Shows a keystroke in the render that it causes. A sheet passes its owner's text on one render
 * later, and a native field that is given the old text meanwhile loses its caret and its dictation.
 */
export function useTypedText(
  given: string | undefined,
  onChange: ((text: string) => void) | undefined,
): TypedText {
  const [text, setText] = useState({ given, shown: given });
  if (given !== text.given) setText({ given, shown: given });

  return {
    value: text.shown,
    onChangeText(typed) {
      setText({ given, shown: typed });
      onChange?.(typed);
    },
  };
}
