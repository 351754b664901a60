import type { TaskStatus } from "./entities";

/** The palette that the app's theme, the mails and the reports share. */
export const PALETTE = {
  primary: "#1e40af",
  onPrimary: "#ffffff",
  selected: "#eff6ff",
  selectedBorder: "#bfdbfe",
  page: "#f9fafb",
  detailPage: "#f3f4f6",
  surface: "#ffffff",
  text: "#111827",
  secondaryText: "#4b5563",
  inputBorder: "#d1d5db",
  divider: "#e5e7eb",
  danger: "#b91c1c",
  dangerFill: "#fef2f2",
  warning: "#92400e",
  warningFill: "#fffbeb",
} as const;

export const STATUS_COLOURS: Record<TaskStatus, { text: string; fill: string; pin: string }> = {
  draft: { text: "#374151", fill: "#f3f4f6", pin: "#6b7280" },
  open: { text: "#1d4ed8", fill: "#dbeafe", pin: "#2563eb" },
  fixed: { text: "#854d0e", fill: "#fef9c3", pin: "#ca8a04" },
  closed: { text: "#15803d", fill: "#dcfce7", pin: "#16a34a" },
  rejected: { text: "#b91c1c", fill: "#fee2e2", pin: "#dc2626" },
};
