import type { Note } from "../schemas/records/notes";
import { normalizeText } from "./normalizeText";

const SLICE_DURATION_MS = 8;

const searchTextCache = new WeakMap<Note, string>();

/** Returns the note's title, location and body, without case or accents. */
export const getSearchText = (note: Note): string => {
  let text = searchTextCache.get(note);
  if (text === undefined) {
    text = normalizeText(`${note.title}\n${note.location ?? ""}\n${note.body}`);
    searchTextCache.set(note, text);
  }
  return text;
};

/**
 * Caches the search text of `notes`, in slices between which the JS thread is
 * free. Call it when a search field gains the focus, before the first keystroke.
 */
export const prepareSearch = async (notes: readonly Note[]): Promise<void> => {
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (const note of notes) {
    getSearchText(note);
    if (Date.now() < deadline) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = Date.now() + SLICE_DURATION_MS;
  }
};
