import { sizes } from "../../theme";

/** For a text field that takes many lines. It scrolls inside, so the button under it stays near. */
export const PASTE_BOX = {
  multiline: true,
  scrollEnabled: true,
  autoCorrect: false,
  style: { height: sizes.field * 3 },
} as const;
