import type { LibraryItem } from "../schemas/records/library";
import {
  FIRST_PASSAGE_SECTION,
  MAX_SECTIONS,
  type IndexedWord,
  type IndexEntry,
  type LibraryIndex,
  type Passage,
} from "./libraryIndex";
import { splitWords } from "./splitWords";

// By section: title, code and tags. A passage of the body weighs 1.
const HEADING_WEIGHTS = [20, 20, 5];
// A word as typed, even in a body, outweighs a corrected word in a title.
const MATCH_WEIGHTS = { exact: 40, prefix: 30, typo: 1 };
// Ranks "EN 1992-1-1" above "EN 1992-1-2", which has all the same words.
const CODE_SEQUENCE_BONUS = 1_000;

// A number is never corrected: EN 1993 is not a misspelling of EN 1992.
const CORRECTABLE_TERM_PATTERN = /^\D{4,}$/;
// Most shorter words are one letter away from an unrelated word.
const MIN_VARIANT_TERM_LENGTH = 5;

export interface LibrarySearchResult {
  /** Best match first; for an empty query, all items by title. */
  items: LibraryItem[];
  /** The library's words that the query matched, for highlighting. */
  matchedWords: ReadonlySet<string>;
  /** Returns the first passage of a result's body that has a match. */
  findMatchingPassage: (item: LibraryItem) => Passage | undefined;
}

interface TermResult {
  matches: IndexedWord[];
  /** By entry id: the score of the entry's best match; 0 for none. */
  scores: Uint16Array;
  /** By entry id: the first passage with a match; MAX_SECTIONS for none. */
  passageIndexes: Uint16Array;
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

const listPrefixed = (
  { wordsByInitial }: LibraryIndex,
  prefix: string,
): IndexedWord[] =>
  wordsByInitial
    .get(prefix.charAt(0))
    ?.filter(({ word }) => word.startsWith(prefix)) ?? [];

const listOneEditAway = (
  { vocabulary }: LibraryIndex,
  term: string,
): IndexedWord[] =>
  Array.from(
    vocabulary.fuzzyGet(term, 1).values(),
    ([indexedWord]) => indexedWord,
  );

/** Returns the words that start with `term`, and close variants such as its singular. */
const findWords = (index: LibraryIndex, term: string): IndexedWord[] => {
  const hasVariants =
    term.length >= MIN_VARIANT_TERM_LENGTH &&
    CORRECTABLE_TERM_PATTERN.test(term);
  const variants = hasVariants ? listOneEditAway(index, term) : [];
  return listPrefixed(index, term).concat(
    variants.filter(({ word }) => word.startsWith(term.charAt(0))),
  );
};

/** Returns the words that a mistyped, and perhaps unfinished, `term` could stand for. */
const findCorrections = (index: LibraryIndex, term: string): IndexedWord[] =>
  [
    ...listPrefixed(index, term.charAt(0)),
    ...listPrefixed(index, term.charAt(1) + term.charAt(0)),
    ...listOneEditAway(index, term),
  ].filter(({ word }) => startsWithTypo(word, term));

const getMatchWeight = (word: string, term: string): number => {
  if (word === term) return MATCH_WEIGHTS.exact;
  return word.startsWith(term) ? MATCH_WEIGHTS.prefix : MATCH_WEIGHTS.typo;
};

const scoreMatches = (
  { entries }: LibraryIndex,
  term: string,
  matches: IndexedWord[],
): TermResult => {
  const scores = new Uint16Array(entries.length);
  const passageIndexes = new Uint16Array(entries.length).fill(MAX_SECTIONS);
  for (const { word, postings } of matches) {
    const matchWeight = getMatchWeight(word, term);
    for (const posting of postings) {
      const section = posting % MAX_SECTIONS;
      const entryId = (posting - section) / MAX_SECTIONS;
      const score = matchWeight * (HEADING_WEIGHTS[section] ?? 1);
      scores[entryId] = Math.max(scores[entryId] ?? 0, score);
      if (section >= FIRST_PASSAGE_SECTION)
        passageIndexes[entryId] = Math.min(
          passageIndexes[entryId] ?? 0,
          section - FIRST_PASSAGE_SECTION,
        );
    }
  }
  return { matches, scores, passageIndexes };
};

const searchTerm = (index: LibraryIndex, term: string): TermResult => {
  const result = scoreMatches(index, term, findWords(index, term));
  const isFoundAsTyped = result.scores.some(
    (score, entryId) => score >= MATCH_WEIGHTS.prefix && index.entries[entryId],
  );
  return isFoundAsTyped || !CORRECTABLE_TERM_PATTERN.test(term)
    ? result
    : scoreMatches(index, term, findCorrections(index, term));
};

const compareTitles = (a: IndexEntry, b: IndexEntry): number => {
  if (a.sortKey === b.sortKey) return 0;
  return a.sortKey < b.sortKey ? -1 : 1;
};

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

  const hits: { entry: IndexEntry; entryId: number; score: number }[] = [];
  index.entries.forEach((entry, entryId) => {
    if (!entry || !termResults.every(({ scores }) => scores[entryId])) return;
    const bonus =
      terms.length > 1 && entry.compactCode.includes(compactQuery)
        ? CODE_SEQUENCE_BONUS
        : 0;
    hits.push({
      entry,
      entryId,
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
      termResults.flatMap(({ matches }) => matches.map(({ word }) => word)),
    ),
    findMatchingPassage: (item) => {
      const hit = hits.find(({ entry }) => entry.item === item);
      if (!hit) return undefined;
      const indexes = termResults.map(
        ({ passageIndexes }) => passageIndexes[hit.entryId] ?? MAX_SECTIONS,
      );
      return hit.entry.passages[Math.min(...indexes)];
    },
  };
};
