import SearchableMap from "minisearch/SearchableMap";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { LibraryItem } from "../schemas/records/library";
import { normalizeText } from "./normalizeText";
import { splitWords } from "./splitWords";

const SLICE_DURATION_MS = 8;
// A body is indexed in passages of about 4,000 characters that end between words.
const PASSAGE_PATTERN = /[\s\S]{1,4000}\S{0,100}/g;

/** A part of an item's body. */
export interface Passage {
  offset: number;
  text: string;
}

/** An entry's sections are its title, code and tags, and then its passages. */
export const FIRST_PASSAGE_SECTION = 3;
export const MAX_SECTIONS = 256;

export interface IndexedWord {
  word: string;
  /** Each section that has the word, packed as `entryId * MAX_SECTIONS + section`. */
  postings: number[];
}

export interface IndexEntry {
  item: LibraryItem;
  sortKey: string;
  /** The code's letters and digits alone: "en199211". */
  compactCode: string;
  passages: Passage[];
}

/** An inverted index of every word in a library. */
export interface LibraryIndex {
  /** By entry id; `null` for an item that was since edited or deleted. */
  entries: (IndexEntry | null)[];
  /** For lookups by edit distance. */
  vocabulary: SearchableMap<IndexedWord>;
  /** For lookups by prefix: walking `vocabulary` is too slow for a short one. */
  wordsByInitial: Map<string, IndexedWord[]>;
  /** What is being indexed: first all titles, codes and tags, then the bodies. */
  phase: "headings" | "bodies" | "complete";
}

export interface LibraryIndexer {
  /** Holds a new object whenever search results may have changed. */
  store: StoreApi<LibraryIndex>;
  /** Indexes only what changed, in slices between which the JS thread is free. */
  setItems: (items: readonly LibraryItem[]) => void;
}

export const createLibraryIndexer = (): LibraryIndexer => {
  const entries: LibraryIndex["entries"] = [];
  const vocabulary = new SearchableMap<IndexedWord>();
  const wordsByInitial: LibraryIndex["wordsByInitial"] = new Map();
  // The same values as `vocabulary`, whose exact lookup is several times slower.
  const indexedWords = new Map<string, IndexedWord>();
  const pendingPassages: { entryId: number; section: number; text: string }[] =
    [];
  let pendingItems: LibraryItem[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const store = createStore<LibraryIndex>(() => ({
    entries,
    vocabulary,
    wordsByInitial,
    phase: "complete",
  }));

  const addWord = (word: string): IndexedWord => {
    const indexedWord = { word, postings: [] };
    const siblings = wordsByInitial.get(word.charAt(0)) ?? [];
    siblings.push(indexedWord);
    wordsByInitial.set(word.charAt(0), siblings);
    indexedWords.set(word, indexedWord);
    vocabulary.set(word, indexedWord);
    return indexedWord;
  };

  const addSection = (entryId: number, section: number, text: string): void => {
    const posting = entryId * MAX_SECTIONS + section;
    for (const word of splitWords(text)) {
      const { postings } = indexedWords.get(word) ?? addWord(word);
      if (postings.at(-1) !== posting) postings.push(posting);
    }
  };

  const addEntry = (item: LibraryItem): void => {
    const entryId = entries.length;
    const compactCode = splitWords(item.code ?? "").join("");
    const passages = Array.from(
      item.body.matchAll(PASSAGE_PATTERN),
      ({ 0: text, index: offset }) => ({ offset, text }),
    );
    entries.push({
      item,
      sortKey: normalizeText(item.title),
      compactCode,
      passages,
    });

    const headings = [
      item.title,
      [item.code, compactCode, item.edition].join(" "),
      item.stageTags.join(" "),
    ];
    headings.forEach((text, section) => {
      addSection(entryId, section, text);
    });
    pendingPassages.push(
      ...passages.map(({ text }, index) => ({
        entryId,
        section: FIRST_PASSAGE_SECTION + index,
        text,
      })),
    );
  };

  const addNextPassage = (): void => {
    const passage = pendingPassages.pop();
    if (passage && entries[passage.entryId])
      addSection(passage.entryId, passage.section, passage.text);
  };

  const getPhase = (): LibraryIndex["phase"] => {
    if (pendingItems.length > 0) return "headings";
    return pendingPassages.length > 0 ? "bodies" : "complete";
  };

  const runSlice = (): void => {
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      const item = pendingItems.pop();
      if (item) addEntry(item);
      else addNextPassage();
    } while (getPhase() !== "complete" && Date.now() < deadline);

    const phase = getPhase();
    if (phase !== "complete") timer = setTimeout(runSlice, 0);
    if (phase !== store.getState().phase) store.setState({ phase });
  };

  const clearIndex = (): void => {
    entries.length = 0;
    pendingPassages.length = 0;
    vocabulary.clear();
    wordsByInitial.clear();
    indexedWords.clear();
  };

  return {
    store,
    setItems: (items) => {
      const newItems = new Set(items);
      entries.forEach((entry, entryId) => {
        if (entry && !newItems.delete(entry.item)) entries[entryId] = null;
      });
      // No entry is left, as when another project opens.
      if (newItems.size === items.length) clearIndex();
      pendingItems = [...newItems];
      clearTimeout(timer);
      runSlice();
      store.setState({ phase: getPhase() });
    },
  };
};
