import { normalizeText } from "./normalizeText";
import { splitWords, WORD_PATTERN } from "./splitWords";

const EXCERPT_LENGTH = 85;
const EXCERPT_LEADING_WORD_COUNT = 3;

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
const findMatchIndex = (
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

/** Cuts a `text` longer than `maxLength` to a part that starts `leadingWordCount` words before its first match. */
export const shortenText = (
  text: string,
  matchedWords: ReadonlySet<string>,
  {
    maxLength,
    leadingWordCount,
  }: { maxLength: number; leadingWordCount: number },
): string => {
  if (text.length <= maxLength) return text;
  const firstWordIndex = findMatchIndex(text, matchedWords) - leadingWordCount;
  const start = firstWordIndex > 0 ? getWordOffset(text, firstWordIndex) : 0;
  const end = start + maxLength;
  const part = text.slice(start, end);
  return (
    (start > 0 ? "…" : "") +
    (end < text.length ? `${part.replace(/\s\S*$/, "")}…` : part)
  );
};

/** Returns about two lines of `text`, from just before its first match or else from its start. */
export const getExcerpt = (
  text: string,
  matchedWords: ReadonlySet<string>,
  maxLength = EXCERPT_LENGTH,
): string =>
  shortenText(text, matchedWords, {
    maxLength,
    leadingWordCount: EXCERPT_LEADING_WORD_COUNT,
  }).replace(/\s+/g, " ");
