const baseLettersByCharacter = new Map<string, string>();

const removeAccents = (character: string): string => {
  let baseLetter = baseLettersByCharacter.get(character);
  if (baseLetter === undefined) {
    baseLetter = character.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
    baseLettersByCharacter.set(character, baseLetter);
  }
  return baseLetter;
};

/**
 * Folds case and accents, so that "Fundação" and "fundacao" compare equal.
 * Decomposing the whole text instead would store it at two bytes a character.
 */
export const normalizeText = (text: string): string =>
  text.replace(/[\u0080-\uffff]/g, removeAccents).toLowerCase();
