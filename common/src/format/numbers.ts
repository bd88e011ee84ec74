import type { Language } from "../schemas/account";

const FORMAT_OPTIONS = {
  count: { maximumFractionDigits: 0 },
  decimal: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  percentage: {
    style: "percent",
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  },
} satisfies Record<string, Intl.NumberFormatOptions>;

// Constructing an Intl.NumberFormat costs far more than using one.
const formatCache: Record<string, Intl.NumberFormat> = {};

const getNumberFormat = (
  kind: keyof typeof FORMAT_OPTIONS,
  language: Language,
): Intl.NumberFormat =>
  (formatCache[`${kind} ${language}`] ??= new Intl.NumberFormat(
    language,
    FORMAT_OPTIONS[kind],
  ));

export const formatCount = (count: number, language: Language): string =>
  getNumberFormat("count", language).format(count);

/** Formats `value` with exactly one decimal. */
export const formatDecimal = (value: number, language: Language): string =>
  getNumberFormat("decimal", language).format(value);

/** Returns `count / total * 100`, rounded half up to one decimal; 0 when `total` is 0. */
export const getPercentage = (count: number, total: number): number =>
  // Dividing last keeps an exact half exact in floating point.
  total === 0 ? 0 : Math.round((count * 1000) / total) / 10;

/** Returns "25.0%" for 1 of 4 ("25,0 %" in Spanish). */
export const formatPercentage = (
  count: number,
  total: number,
  language: Language,
): string =>
  getNumberFormat("percentage", language).format(
    getPercentage(count, total) / 100,
  );

const MAX_BADGE_COUNT = 99;

export const formatBadgeCount = (count: number): string =>
  count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
