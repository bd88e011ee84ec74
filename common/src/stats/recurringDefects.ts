import type { RecordReader } from "../records/recordIndex";
import type { Note } from "../schemas/records/notes";
import { normalizeText } from "../search/normalizeText";
import { compareLargestFirst, groupNotes } from "./groupNotes";

export interface LibraryItemGroup {
  libraryItemId: string;
  code: string | null;
  title: string;
  notes: Note[];
}

export interface LocationGroup {
  /** The most frequent spelling. */
  location: string;
  notes: Note[];
}

/** Returns the cited items, most cited first. A note counts once per item. */
export const groupByLibraryItem = (
  notes: readonly Note[],
  records: RecordReader,
): LibraryItemGroup[] => {
  const groupsById = new Map<string, LibraryItemGroup>();
  for (const note of notes) {
    for (const link of records.getByNote("noteLinks", note.id)) {
      const { libraryItemId } = link;
      const group = groupsById.get(libraryItemId);
      if (!group) {
        const { code, title } =
          records.get("libraryItems", libraryItemId) ?? link;
        groupsById.set(libraryItemId, {
          libraryItemId,
          code,
          title,
          notes: [note],
        });
      } else if (group.notes.at(-1) !== note) {
        group.notes.push(note);
      }
    }
  }
  return [...groupsById.values()].sort(compareLargestFirst);
};

/** Ignores case, accents, spacing, commas and a final period, but keeps "Level -1" apart from "Level 1". */
const getLocationKey = (location: string): string =>
  normalizeText(location)
    .replace(/[\s,;]+|\.$/g, " ")
    .trim();

/** Returns the locations, those with the most notes first. */
export const groupByLocation = (notes: readonly Note[]): LocationGroup[] => {
  const spellings = [...groupNotes(notes, (note) => note.location ?? "")]
    .map(([location, spellingNotes]) => ({ location, notes: spellingNotes }))
    .sort(compareLargestFirst);
  const groupsByKey = new Map<string, LocationGroup>();
  for (const spelling of spellings) {
    const key = getLocationKey(spelling.location);
    const group = groupsByKey.get(key);
    if (group) group.notes = group.notes.concat(spelling.notes);
    else if (key) groupsByKey.set(key, spelling);
  }
  return [...groupsByKey.values()].sort(compareLargestFirst);
};
