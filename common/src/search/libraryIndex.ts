import SearchableMap from "minisearch/SearchableMap";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { LibraryItem } from "../schemas/records/library";
import { splitWords } from "./splitWords";

const SLICE_DURATION_MS = 8;
// A body is indexed in parts of about 4,000 characters that end between words.
const BODY_PART_PATTERN = /[\s\S]{1,4000}\S{0,100}/g;

export const INDEXED_FIELDS = ["title", "code", "tags", "body"] as const;
export type IndexedField = (typeof INDEXED_FIELDS)[number];

/** By field: the ids of the entries that have a word there. */
export type Postings = Partial<Record<IndexedField, number[]>>;

export interface IndexEntry {
  item: LibraryItem;
  sortKey: string;
  /** The code's letters and digits alone: "en199211". */
  compactCode: string;
}

/** An inverted index of every word in a library. */
export interface LibraryIndex {
  /** By entry id; `null` for an item that was since edited or deleted. */
  entries: (IndexEntry | null)[];
  vocabulary: SearchableMap<Postings>;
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
  const vocabulary = new SearchableMap<Postings>();
  // The same values as `vocabulary`, whose exact lookup is several times slower.
  const postingsByWord = new Map<string, Postings>();
  const pendingBodyParts: { entryId: number; text: string }[] = [];
  let pendingItems: LibraryItem[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const store = createStore<LibraryIndex>(() => ({
    entries,
    vocabulary,
    phase: "complete",
  }));

  const addWords = (
    entryId: number,
    field: IndexedField,
    words: string[],
  ): void => {
    for (const word of words) {
      let postings = postingsByWord.get(word);
      if (!postings) {
        postings = {};
        postingsByWord.set(word, postings);
        vocabulary.set(word, postings);
      }
      const entryIds = (postings[field] ??= []);
      if (entryIds.at(-1) !== entryId) entryIds.push(entryId);
    }
  };

  const addEntry = (item: LibraryItem): void => {
    const entryId = entries.length;
    const titleWords = splitWords(item.title);
    const codeWords = splitWords(item.code ?? "");
    const compactCode = codeWords.join("");
    entries.push({ item, sortKey: titleWords.join(" "), compactCode });
    addWords(entryId, "title", titleWords);
    addWords(entryId, "code", [
      ...codeWords,
      ...splitWords(`${compactCode} ${item.edition ?? ""}`),
    ]);
    addWords(entryId, "tags", splitWords(item.stageTags.join(" ")));
    for (const text of item.body.match(BODY_PART_PATTERN) ?? [])
      pendingBodyParts.push({ entryId, text });
  };

  const addNextBodyPart = (): void => {
    const part = pendingBodyParts.pop();
    if (part && entries[part.entryId])
      addWords(part.entryId, "body", splitWords(part.text));
  };

  const getPhase = (): LibraryIndex["phase"] => {
    if (pendingItems.length > 0) return "headings";
    return pendingBodyParts.length > 0 ? "bodies" : "complete";
  };

  const runSlice = (): void => {
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      const item = pendingItems.pop();
      if (item) addEntry(item);
      else addNextBodyPart();
    } while (getPhase() !== "complete" && Date.now() < deadline);

    const phase = getPhase();
    if (phase !== "complete") timer = setTimeout(runSlice, 0);
    if (phase !== store.getState().phase) store.setState({ phase });
  };

  const clearIndex = (): void => {
    entries.length = 0;
    pendingBodyParts.length = 0;
    vocabulary.clear();
    postingsByWord.clear();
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
