import type { Note } from "../schemas/records/notes";

// Above this, one full sort is faster than the insertions.
const MAX_INSERTED_NOTES = 100;

interface SortResult {
  source: readonly Note[];
  sorted: Note[];
}

/** By a list's first note, which the project's next list almost always shares. */
const lastResults = new WeakMap<Note, SortResult>();

const compareNewestFirst = (a: Note, b: Note): number => {
  if (a.createdAt === b.createdAt) return a.id < b.id ? 1 : -1;
  return a.createdAt < b.createdAt ? 1 : -1;
};

const findInsertionIndex = (sorted: Note[], note: Note): number => {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = sorted[middle];
    if (other && compareNewestFirst(other, note) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
};

const updateOrder = (
  { source, sorted }: SortResult,
  notes: readonly Note[],
): Note[] => {
  const addedNotes = notes.filter((note, index) => note !== source[index]);
  if (addedNotes.length > MAX_INSERTED_NOTES)
    return [...notes].sort(compareNewestFirst);
  const removedNotes = new Set(
    source.filter((note, index) => note !== notes[index]),
  );
  const result = sorted.filter((note) => !removedNotes.has(note));
  for (const note of addedNotes)
    result.splice(findInsertionIndex(result, note), 0, note);
  return result;
};

/** Returns `notes` newest first. After a save, only the changed notes are sorted in. */
export const getSortedNotes = (notes: readonly Note[]): Note[] => {
  const [firstNote] = notes;
  if (!firstNote) return [];
  const lastResult = lastResults.get(firstNote) ?? { source: [], sorted: [] };
  if (lastResult.source === notes) return lastResult.sorted;
  const sorted = updateOrder(lastResult, notes);
  lastResults.set(firstNote, { source: notes, sorted });
  return sorted;
};
