import { normalizeText } from "./normalizeText";
import { splitWords, WORD_PATTERN } from "./splitWords";

const EXCERPT_LENGTH = 160;
const LEADING_WORD_COUNT = 3;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` around its words that are among a search's `matchedWords`. */
export const highlightWords = (
  text: string,
  matchedWords: ReadonlySet<string>,
): TextSegment[] => {
  const segments: TextSegment[] = [];
  let offset = 0;
  if (matchedWords.size > 0) {
    for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
      if (!matchedWords.has(normalizeText(word))) continue;
      segments.push(
        { text: text.slice(offset, index), isMatch: false },
        { text: word, isMatch: true },
      );
      offset = index + word.length;
    }
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
};

/** Returns the position, counted in words, of the first match in `text`; -1 for none. */
export const findMatchIndex = (
  text: string,
  matchedWords: ReadonlySet<string>,
): number =>
  matchedWords.size === 0
    ? -1
    : splitWords(text).findIndex((word) => matchedWords.has(word));

const getWordOffset = (text: string, wordIndex: number): number => {
  let remainingCount = wordIndex;
  for (const { index } of text.matchAll(WORD_PATTERN)) {
    if (remainingCount === 0) return index;
    remainingCount -= 1;
  }
  return 0;
};

/** Returns one line of `text` that starts just before its first match, or else at its start. */
export const getExcerpt = (
  text: string,
  matchedWords: ReadonlySet<string>,
): string => {
  const firstWordIndex =
    findMatchIndex(text, matchedWords) - LEADING_WORD_COUNT;
  const start = firstWordIndex > 0 ? getWordOffset(text, firstWordIndex) : 0;
  const end = start + EXCERPT_LENGTH;
  const line = text.slice(start, end).replace(/\s+/g, " ");
  return (
    (start > 0 ? "…" : "") +
    (end < text.length ? `${line.replace(/ \S*$/, "")}…` : line)
  );
};
