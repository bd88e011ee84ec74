import { measureRun, splitGraphemes, type FontRun } from "./fonts";

/** Text that stays on one line, with the spaces after it. It may change font. */
type Word = FontRun[];

// A line may break after a space, a hyphen, or a Chinese character with its punctuation.
const PIECE_PATTERN =
  /\p{sc=Han}\p{P}* *|[^ \p{sc=Han}][^ \p{sc=Han}-]*-* *| +/gu;
const WORD_END_PATTERN = /(?:[ -]|\p{sc=Han}\p{P}*)$/u;

/** Splits at "\n"; an empty paragraph has no runs. */
export const splitParagraphs = (runs: FontRun[]): FontRun[][] => {
  const paragraphs: FontRun[][] = [[]];
  for (const run of runs) {
    for (const [index, text] of run.text.split("\n").entries()) {
      if (index > 0) paragraphs.push([]);
      if (text) paragraphs.at(-1)?.push({ ...run, text });
    }
  }
  return paragraphs;
};

const splitWords = (runs: FontRun[]): Word[] => {
  const words: Word[] = [[]];
  for (const { text: runText, style } of runs) {
    for (const text of runText.match(PIECE_PATTERN) ?? []) {
      words.at(-1)?.push({ text, style });
      if (WORD_END_PATTERN.test(text)) words.push([]);
    }
  }
  return words;
};

const splitCharacters = (word: Word): Word[] =>
  word.flatMap(({ text, style }) =>
    splitGraphemes(text).map((grapheme) => [{ text: grapheme, style }]),
  );

const appendWord = (line: FontRun[], word: Word): void => {
  for (const piece of word) {
    const lastRun = line.at(-1);
    if (lastRun?.style === piece.style) lastRun.text += piece.text;
    else line.push(piece);
  }
};

/** Breaks a paragraph into lines. A word wider than a line breaks between characters. */
export const wrapParagraph = (
  runs: FontRun[],
  maxWidthEm: number,
): FontRun[][] => {
  const lines: FontRun[][] = [];
  let line: FontRun[] = [];
  let lineWidthEm = 0;

  const addWord = (word: Word, isDivisible: boolean): void => {
    const widthEm = word.reduce((sum, piece) => sum + measureRun(piece), 0);
    if (isDivisible && widthEm > maxWidthEm) {
      for (const character of splitCharacters(word)) addWord(character, false);
      return;
    }
    if (line.length > 0 && lineWidthEm + widthEm > maxWidthEm) {
      lines.push(line);
      line = [];
      lineWidthEm = 0;
    }
    appendWord(line, word);
    lineWidthEm += widthEm;
  };

  for (const word of splitWords(runs)) addWord(word, true);
  return [...lines, line];
};
