import type { Severity, Status } from "../schemas/records/notes";

/** The color tokens of the phone app, the web workspace, e-mails and PDFs. */
export const LIGHT_COLORS = {
  accent: "#1D4ED8",
  onAccent: "#FFFFFF",
  accentSurface: "#DBEAFE",
  onAccentSurface: "#1E3A8A",
  background: "#F1F5F9",
  surface: "#FFFFFF",
  mutedSurface: "#E2E8F0",
  divider: "#CBD5E1",
  outline: "#64748B",
  text: "#0F172A",
  mutedText: "#475569",
  error: "#B91C1C",
  errorSurface: "#FEE2E2",
  warning: "#854D0E",
  warningSurface: "#FEF3C7",
  success: "#166534",
  successSurface: "#DCFCE7",
};
export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  accent: "#93B4FF",
  onAccent: "#0F172A",
  accentSurface: "#1E3A8A",
  onAccentSurface: "#DBEAFE",
  background: "#0F172A",
  surface: "#1E293B",
  mutedSurface: "#334155",
  divider: "#334155",
  outline: "#94A3B8",
  text: "#F8FAFC",
  mutedText: "#CBD5E1",
  error: "#FCA5A5",
  errorSurface: "#450A0A",
  warning: "#FCD34D",
  warningSurface: "#422006",
  success: "#86EFAC",
  successSurface: "#052E16",
};

/** The same in both themes, and always shown together with the word. */
export const SEVERITY_COLORS: Record<Severity, { fill: string; text: string }> =
  {
    low: { fill: "#64748B", text: "#FFFFFF" },
    medium: { fill: "#EAB308", text: "#0F172A" },
    serious: { fill: "#F97316", text: "#0F172A" },
    urgent: { fill: "#DC2626", text: "#FFFFFF" },
  };

/** For icons and chart marks; each has 3:1 contrast on both themes' surfaces. */
export const STATUS_COLORS: Record<Status, string> = {
  open: "#3B82F6",
  in_progress: "#A855F7",
  resolved: "#0D9488",
  closed: "#7C8BA1",
};
