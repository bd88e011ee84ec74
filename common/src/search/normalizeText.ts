/** Folds case and accents, so that "Fundação" and "fundacao" compare equal. */
export const normalizeText = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
