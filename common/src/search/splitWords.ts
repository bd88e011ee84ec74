import { normalizeText } from "./normalizeText";

/** Letters and digits form separate words, so "en1992" reads as "EN 1992" does. */
export const WORD_PATTERN = /[\p{L}\p{M}]+|\p{N}+/gu;

/** Returns the words of `text`, without case or accents. */
export const splitWords = (text: string): string[] =>
  normalizeText(text).match(WORD_PATTERN) ?? [];
