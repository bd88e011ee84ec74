import type { LibraryItem } from "../schemas/records/library";
import {
  INDEXED_FIELDS,
  type IndexedField,
  type IndexEntry,
  type LibraryIndex,
  type Postings,
} from "./libraryIndex";
import { splitWords } from "./splitWords";

const FIELD_WEIGHTS: Record<IndexedField, number> = {
  title: 20,
  code: 20,
  tags: 5,
  body: 1,
};
// A word as typed, even in a body, outweighs a corrected word in a title.
const MATCH_WEIGHTS = { exact: 40, prefix: 30, typo: 1 };
// Ranks "EN 1992-1-1" above "EN 1992-1-2", which has all the same words.
const CODE_SEQUENCE_BONUS = 1_000;

// A number is never corrected: EN 1993 is not a misspelling of EN 1992.
const CORRECTABLE_TERM_PATTERN = /^\D{4,}$/;
// Most shorter words are one letter away from an unrelated word.
const MIN_VARIANT_TERM_LENGTH = 5;

type WordMatch = [word: string, postings: Postings];

export interface LibrarySearchResult {
  /** Best match first; for an empty query, all items by title. */
  items: LibraryItem[];
  /** The library's words that the query matched, for highlighting. */
  matchedWords: ReadonlySet<string>;
}

/** Whether `word` starts with `term` but for one wrong, extra, missing or swapped letter. */
const startsWithTypo = (word: string, term: string): boolean => {
  let offset = 0;
  while (offset < term.length && term[offset] === word[offset]) offset += 1;
  const rest = term.slice(offset + 1);
  return (
    word.startsWith(rest, offset + 1) ||
    word.startsWith(rest, offset) ||
    word.startsWith(term.slice(offset), offset + 1) ||
    word.startsWith(
      rest.charAt(0) + term.charAt(offset) + rest.slice(1),
      offset,
    )
  );
};

/** Returns the words that start with `term`, and close variants such as its singular. */
const findWords = ({ vocabulary }: LibraryIndex, term: string): WordMatch[] => {
  const matches: WordMatch[] = [...vocabulary.atPrefix(term)];
  if (
    term.length >= MIN_VARIANT_TERM_LENGTH &&
    CORRECTABLE_TERM_PATTERN.test(term)
  ) {
    for (const [word, [postings]] of vocabulary.fuzzyGet(term, 1)) {
      if (word.startsWith(term.charAt(0))) matches.push([word, postings]);
    }
  }
  return matches;
};

/** Returns the words that a mistyped, and perhaps unfinished, `term` could stand for. */
const findCorrections = (
  { vocabulary }: LibraryIndex,
  term: string,
): WordMatch[] =>
  [
    ...vocabulary.atPrefix(term.charAt(0)),
    ...vocabulary.atPrefix(term.charAt(1) + term.charAt(0)),
    ...[...vocabulary.fuzzyGet(term, 1)].map(
      ([word, [postings]]): WordMatch => [word, postings],
    ),
  ].filter(([word]) => startsWithTypo(word, term));

const getMatchWeight = (word: string, term: string): number => {
  if (word === term) return MATCH_WEIGHTS.exact;
  return word.startsWith(term) ? MATCH_WEIGHTS.prefix : MATCH_WEIGHTS.typo;
};

/** Returns, by entry id, the score of the entry's best match; 0 for none. */
const scoreEntries = (
  { entries }: LibraryIndex,
  term: string,
  matches: WordMatch[],
): Uint16Array => {
  const scores = new Uint16Array(entries.length);
  for (const [word, postings] of matches) {
    const matchWeight = getMatchWeight(word, term);
    for (const field of INDEXED_FIELDS) {
      const score = matchWeight * FIELD_WEIGHTS[field];
      for (const entryId of postings[field] ?? []) {
        if (entries[entryId])
          scores[entryId] = Math.max(scores[entryId] ?? 0, score);
      }
    }
  }
  return scores;
};

const searchTerm = (
  index: LibraryIndex,
  term: string,
): { matches: WordMatch[]; scores: Uint16Array } => {
  const matches = findWords(index, term);
  const scores = scoreEntries(index, term, matches);
  const isFoundAsTyped = scores.some((score) => score >= MATCH_WEIGHTS.prefix);
  if (isFoundAsTyped || !CORRECTABLE_TERM_PATTERN.test(term))
    return { matches, scores };
  const corrections = findCorrections(index, term);
  return {
    matches: corrections,
    scores: scoreEntries(index, term, corrections),
  };
};

const compareTitles = (a: IndexEntry, b: IndexEntry): number =>
  Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey);

/** Finds the items that have every word of `query` in their title, code, tags or body. */
export const searchLibrary = (
  index: LibraryIndex,
  query: string,
): LibrarySearchResult => {
  const terms = splitWords(query);
  const compactQuery = terms.join("");
  const termResults = [...new Set(terms)].map((term) =>
    searchTerm(index, term),
  );

  const hits: { entry: IndexEntry; score: number }[] = [];
  index.entries.forEach((entry, entryId) => {
    if (!entry || !termResults.every(({ scores }) => scores[entryId])) return;
    const bonus =
      terms.length > 1 && entry.compactCode.includes(compactQuery)
        ? CODE_SEQUENCE_BONUS
        : 0;
    hits.push({
      entry,
      score: termResults.reduce(
        (sum, { scores }) => sum + (scores[entryId] ?? 0),
        bonus,
      ),
    });
  });
  hits.sort((a, b) => b.score - a.score || compareTitles(a.entry, b.entry));

  return {
    items: hits.map(({ entry }) => entry.item),
    matchedWords: new Set(
      termResults.flatMap(({ matches }) => matches.map(([word]) => word)),
    ),
  };
};
