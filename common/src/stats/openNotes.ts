import { isOverdue } from "../rules/noteState";
import type { Note } from "../schemas/records/notes";
import { compareLargestFirst, groupNotes } from "./groupNotes";

export interface AssigneeGroup {
  assigneeId: string | null;
  notes: Note[];
  overdue: Note[];
  notOverdue: Note[];
}

export interface AgeGroup {
  /** Inclusive bounds, in calendar days since the note's creation. */
  minDays: number;
  maxDays: number;
  notes: Note[];
}

const AGE_RANGES = [
  { minDays: 0, maxDays: 7 },
  { minDays: 8, maxDays: 14 },
  { minDays: 15, maxDays: 30 },
  { minDays: 31, maxDays: Infinity },
];

/** Returns the assignees, those with the most overdue notes first. */
export const groupByAssignee = (
  openNotes: readonly Note[],
  today: string,
): AssigneeGroup[] =>
  [...groupNotes(openNotes, (note) => note.assigneeId)]
    .map(([assigneeId, notes]) => ({
      assigneeId,
      notes,
      overdue: notes.filter((note) => isOverdue(note, today)),
      notOverdue: notes.filter((note) => !isOverdue(note, today)),
    }))
    .sort(
      (a, b) =>
        b.overdue.length - a.overdue.length || compareLargestFirst(a, b),
    );

export const groupByAge = (
  openNotes: readonly Note[],
  getAgeInDays: (note: Note) => number,
): AgeGroup[] => {
  const notesByRange = groupNotes(openNotes, (note) => {
    const ageInDays = getAgeInDays(note);
    return AGE_RANGES.find(({ maxDays }) => ageInDays <= maxDays);
  });
  return AGE_RANGES.map((range) => ({
    ...range,
    notes: notesByRange.get(range) ?? [],
  }));
};
