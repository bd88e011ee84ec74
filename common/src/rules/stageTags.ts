import { normalizeText } from "../search/normalizeText";
import { splitWords } from "../search/splitWords";

/** Plural and singular endings of English, Spanish and Portuguese, without accents. */
const ENDINGS = [
  ["s", ""],
  ["es", ""],
  ["ies", "y"],
  ["ves", "f"],
  ["ces", "z"],
  ["oes", "ao"],
  ["ens", "em"],
] as const;
const MIN_SINGULAR_LENGTH = 2;

/** Returns `word`, and each singular of which it could be the plural. */
const listWordForms = (word: string): string[] => [
  word,
  ...ENDINGS.filter(([plural]) => word.endsWith(plural))
    .map(([plural, singular]) => word.slice(0, -plural.length) + singular)
    .filter((form) => form.length >= MIN_SINGULAR_LENGTH),
];

/**
 * Returns a function that finds the `items` with a WBS tag that matches one of
 * `names`, in their given order. A tag matches a name that contains all its
 * words, ignoring case, accents and plural endings. Each distinct tag and name
 * is analyzed once, so reuse the function for many names.
 */
export const createTagMatcher = <Item extends { stageTags: readonly string[] }>(
  items: readonly Item[],
): ((names: readonly string[]) => Item[]) => {
  const indexesByTag = new Map<string, number[]>();
  items.forEach(({ stageTags }, index) => {
    for (const tag of stageTags) {
      const indexes = indexesByTag.get(tag) ?? [];
      indexes.push(index);
      indexesByTag.set(tag, indexes);
    }
  });
  const tags = [...indexesByTag]
    .map(([tag, indexes]) => ({
      indexes,
      words: splitWords(tag).map((word) => ({
        word,
        forms: listWordForms(word),
      })),
    }))
    .filter(({ words }) => words.length > 0);

  const indexesByName = new Map<string, number[]>();
  const findIndexes = (name: string): number[] => {
    const cachedIndexes = indexesByName.get(name);
    if (cachedIndexes) return cachedIndexes;
    const nameWords = splitWords(name);
    const nameForms = nameWords.flatMap(listWordForms);
    const indexes = tags
      .filter(({ words }) =>
        words.every(
          ({ word, forms }) =>
            nameForms.includes(word) ||
            forms.some((form) => nameWords.includes(form)),
        ),
      )
      .flatMap((tag) => tag.indexes);
    indexesByName.set(name, indexes);
    return indexes;
  };

  return (names) =>
    [...new Set(names.flatMap(findIndexes))]
      .sort((a, b) => a - b)
      .flatMap((index) => items[index] ?? []);
};

/** Tags with the same key differ only in case, accents or spacing. */
export const getTagKey = (tag: string): string =>
  normalizeText(tag).trim().replace(/\s+/g, " ");

/** Drops blank tags, and keeps the first spelling of repeated ones. */
export const deduplicateTags = (tags: Iterable<string>): string[] => {
  const tagsByKey = new Map<string, string>();
  for (const tag of new Set(tags)) {
    const key = getTagKey(tag);
    if (key && !tagsByKey.has(key)) tagsByKey.set(key, tag.trim());
  }
  return [...tagsByKey.values()];
};

/**
 * Splits typed `text` into tags at commas and semicolons, unless all of it is
 * one of `knownTags`. A known tag keeps its known spelling.
 */
export const parseTags = (
  text: string,
  knownTags: readonly string[],
): string[] => {
  const knownTagsByKey = new Map(knownTags.map((tag) => [getTagKey(tag), tag]));
  const tags = knownTagsByKey.has(getTagKey(text))
    ? [text]
    : text.split(/[,;]/);
  return deduplicateTags(
    tags.map((tag) => knownTagsByKey.get(getTagKey(tag)) ?? tag),
  );
};
