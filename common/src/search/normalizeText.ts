const NON_ASCII_PATTERN = /[\u0080-\uFFFF]+/g;

/** What a keyboard types for the characters that pasted or autocorrected text has. */
const REPLACEMENTS: [RegExp, string][] = [
  // Accents, the soft hyphen, and zero-width and direction marks.
  [/[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g, ""],
  [/[\u2010-\u2015\u2212]/g, "-"],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/ß/g, "ss"],
  [/ς/g, "σ"],
];

const foldCharacters = (text: string): string =>
  REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize("NFD"),
  );

const foldedCharacters: Record<string, string> = {};

/** Nearly every run in Latin text is one accented letter, so those are cached. */
const foldRun = (run: string): string =>
  run.length === 1
    ? (foldedCharacters[run] ??= foldCharacters(run))
    : foldCharacters(run);

/**
 * Folds case, accents and typography, so that "Fundação" and "fundacao" compare equal.
 * Decomposing all of a text that has accents would double its time and memory.
 */
export const normalizeText = (text: string): string =>
  text.toLowerCase().replace(NON_ASCII_PATTERN, foldRun);
