import type { Note } from "../schemas/records/notes";
import { normalizeText } from "./normalizeText";
import { getSortedNotes } from "./sortNotes";

const MAX_SUGGESTIONS = 6;

/** Returns the most recently used locations that contain `typedText`, other than itself. */
export const suggestLocations = (
  notes: readonly Note[],
  typedText: string,
): string[] => {
  const query = normalizeText(typedText.trim());
  const seenLocations = new Set([typedText]);
  const suggestionsByKey = new Map<string, string>();

  for (const { location } of getSortedNotes(notes)) {
    if (suggestionsByKey.size === MAX_SUGGESTIONS) break;
    if (!location || seenLocations.has(location)) continue;
    seenLocations.add(location);
    const key = normalizeText(location);
    if (key.includes(query) && !suggestionsByKey.has(key))
      suggestionsByKey.set(key, location);
  }
  return [...suggestionsByKey.values()];
};
