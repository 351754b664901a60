import { PALETTE, STATUS_COLOURS } from "@plumbmark/shared";
import { StyleSheet } from "react-native";

export const colours = {
  ...PALETTE,
  success: STATUS_COLOURS.closed.text,
  faint: "#9ca3af",
  onPrimarySoft: "#dbeafe",
  onPrimaryFill: "rgba(255, 255, 255, 0.18)",
  photoGround: "#111827",
  scrim: "rgba(17, 24, 39, 0.45)",
  accuracyFill: "rgba(37, 99, 235, 0.15)",
  clear: "transparent",
} as const;

/** A text colour and the fill that it is readable on. */
export interface Tone {
  text: string;
  fill: string;
}

export const tones = {
  neutral: STATUS_COLOURS.draft,
  info: { text: colours.primary, fill: colours.selected },
  success: STATUS_COLOURS.closed,
  warning: { text: colours.warning, fill: colours.warningFill },
  danger: { text: colours.danger, fill: colours.dangerFill },
} satisfies Record<string, Tone>;

export const space = { xs: 4, s: 8, m: 12, gutter: 16, l: 24, xl: 32 } as const;

export const radius = { control: 8, sheet: 16, round: 999 } as const;

export const sizes = {
  /** The smallest thing that a gloved thumb can hit. */
  target: 44,
  control: 48,
  field: 52,
  row: 64,
  tile: 40,
  thumbnail: 56,
  photo: 72,
  icon: 20,
  smallIcon: 16,
  largeIcon: 48,
  bar: 8,
  /** Forms and text stop growing here on a tablet. */
  column: 640,
} as const;

/** Android's largest. iOS goes on to 3.6, where a row's pill leaves its title no room. */
export const LARGEST_TEXT_SCALE = 2;

export const type = StyleSheet.create({
  display: { fontSize: 28, fontWeight: "700", color: colours.text },
  title: { fontSize: 18, fontWeight: "600", color: colours.text },
  row: { fontSize: 16, fontWeight: "500", color: colours.text },
  label: { fontSize: 14, fontWeight: "500", color: colours.text },
  body: { fontSize: 14, lineHeight: 20, color: colours.text },
  meta: { fontSize: 12, lineHeight: 17, color: colours.secondaryText },
  pill: { fontSize: 12, fontWeight: "600", color: colours.text },
  section: {
    fontSize: 12,
    fontWeight: "600",
    letterSpacing: 0.6,
    textTransform: "uppercase",
    color: colours.secondaryText,
  },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: space.s },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  stack: { gap: space.m },
  centred: { alignItems: "center", justifyContent: "center" },
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
  padded: { padding: space.gutter },
  floating: { boxShadow: "0 1px 4px rgba(17, 24, 39, 0.25)" },
});
