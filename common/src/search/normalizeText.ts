const NON_ASCII_PATTERN = /[\u0080-\uFFFF]+/g;

const removeAccents = (text: string): string =>
  text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");

const foldedCharacters: Record<string, string> = {};

/** Nearly every run in Latin text is one accented letter, so those are cached. */
const foldRun = (run: string): string =>
  run.length === 1
    ? (foldedCharacters[run] ??= removeAccents(run))
    : removeAccents(run);

/**
 * Folds case and accents, so that "Fundação" and "fundacao" compare equal.
 * Decomposing all of a text that has accents would double its time and memory.
 */
export const normalizeText = (text: string): string =>
  text.toLowerCase().replace(NON_ASCII_PATTERN, foldRun);
