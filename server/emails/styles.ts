import { LIGHT_COLORS as colors } from "@chalkline/common/theme/colors";
import type { CSSProperties } from "react";

export const styles = {
  body: {
    margin: 0,
    padding: "24px 12px",
    backgroundColor: colors.background,
    fontFamily:
      "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
  },
  card: {
    maxWidth: 560,
    wordBreak: "break-word",
    padding: "24px 28px",
    backgroundColor: colors.surface,
    borderTop: `4px solid ${colors.accent}`,
    borderRadius: 8,
  },
  brand: {
    margin: "0 0 20px",
    fontSize: 18,
    fontWeight: 700,
    color: colors.accent,
  },
  heading: {
    margin: "0 0 12px",
    fontSize: 22,
    lineHeight: "28px",
    fontWeight: 700,
    color: colors.text,
  },
  paragraph: {
    margin: "0 0 16px",
    fontSize: 16,
    lineHeight: "24px",
    color: colors.text,
  },
  code: {
    margin: "0 0 16px",
    padding: 16,
    fontSize: 32,
    lineHeight: "40px",
    fontWeight: 700,
    letterSpacing: 8,
    textAlign: "center",
    color: colors.onAccentSurface,
    backgroundColor: colors.accentSurface,
    borderRadius: 8,
  },
  button: {
    margin: "0 0 16px",
    padding: "14px 24px",
    fontSize: 16,
    fontWeight: 600,
    color: colors.onAccent,
    backgroundColor: colors.accent,
    borderRadius: 8,
  },
  quote: {
    margin: "0 0 20px",
    padding: "12px 16px",
    fontSize: 16,
    lineHeight: "24px",
    color: colors.text,
    backgroundColor: colors.background,
    borderRadius: 8,
  },
  chip: { padding: "3px 10px", fontWeight: 700, borderRadius: 6 },
  fact: {
    margin: "0 0 6px",
    fontSize: 15,
    lineHeight: "22px",
    color: colors.text,
  },
  factLabel: { color: colors.mutedText },
  divider: { margin: "16px 0", borderColor: colors.divider },
  footnote: {
    margin: 0,
    fontSize: 14,
    lineHeight: "20px",
    color: colors.mutedText,
  },
} satisfies Record<string, CSSProperties>;
