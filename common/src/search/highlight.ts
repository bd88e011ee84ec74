import type { LibraryItem } from "../schemas/records/library";
import { normalizeText } from "./normalizeText";
import type { LibrarySearchResult } from "./searchLibrary";
import { splitWords, WORD_PATTERN } from "./splitWords";

const SHORTENED_BODY_LENGTH = 1_500;
const EXCERPT_LENGTH = 85;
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

/** Returns the offset of the word that comes LEADING_WORD_COUNT before the first match in `text`. */
const findExcerptOffset = (
  text: string,
  matchedWords: ReadonlySet<string>,
): number => {
  let remainingCount =
    splitWords(text).findIndex((word) => matchedWords.has(word)) -
    LEADING_WORD_COUNT;
  if (remainingCount <= 0) return 0;
  for (const { index } of text.matchAll(WORD_PATTERN)) {
    if (remainingCount === 0) return index;
    remainingCount -= 1;
  }
  return 0;
};

/** Cuts a body longer than `maxLength` to a part that starts just before the search's first match. */
export const shortenBody = (
  item: LibraryItem,
  { matchedWords, findMatchingPassage }: LibrarySearchResult,
  maxLength = SHORTENED_BODY_LENGTH,
): string => {
  const { body } = item;
  if (body.length <= maxLength) return body;
  const passage = findMatchingPassage(item);
  const start = passage
    ? passage.offset + findExcerptOffset(passage.text, matchedWords)
    : 0;
  const end = start + maxLength;
  const part = body.slice(start, end).trimStart();
  return (
    (start > 0 ? "…" : "") +
    (end < body.length ? `${part.replace(/\s\S*$/, "")}…` : part)
  );
};

/** As `shortenBody`, without line breaks, for a row of search results. */
export const getExcerpt = (
  item: LibraryItem,
  search: LibrarySearchResult,
  maxLength = EXCERPT_LENGTH,
): string => shortenBody(item, search, maxLength).replace(/\s+/g, " ");
