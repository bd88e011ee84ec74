import type { Note, Severity, Status } from "../schemas/records/notes";

/** Groups `notes` by key, keeping their order. */
export const groupNotes = <Key>(
  notes: readonly Note[],
  getKey: (note: Note) => Key,
): Map<Key, Note[]> => {
  const groups = new Map<Key, Note[]>();
  for (const note of notes) {
    const key = getKey(note);
    const group = groups.get(key);
    if (group) group.push(note);
    else groups.set(key, [note]);
  }
  return groups;
};

export const groupBySeverity = (
  notes: readonly Note[],
): Record<Severity, Note[]> => {
  const groups: Record<Severity, Note[]> = {
    low: [],
    medium: [],
    serious: [],
    urgent: [],
  };
  for (const note of notes) groups[note.severity].push(note);
  return groups;
};

export const groupByStatus = (
  notes: readonly Note[],
): Record<Status, Note[]> => {
  const groups: Record<Status, Note[]> = {
    open: [],
    in_progress: [],
    resolved: [],
    closed: [],
  };
  for (const note of notes) groups[note.status].push(note);
  return groups;
};

export const compareLargestFirst = (
  a: { notes: Note[] },
  b: { notes: Note[] },
): number => b.notes.length - a.notes.length;
