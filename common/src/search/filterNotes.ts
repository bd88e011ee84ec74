import { tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { getDateInZone } from "../format/dates";
import type { RecordReader } from "../records/recordIndex";
import { isOpen, isOverdue, isSeriousOrUrgent } from "../rules/noteState";
import { canEditNote, type Actor } from "../rules/permissions";
import { getSubtreeIds } from "../rules/stageTree";
import type { NoteFilter, NoteShortcut } from "../schemas/noteFilter";
import type { Note } from "../schemas/records/notes";
import { normalizeText } from "./normalizeText";
import { getSearchText } from "./searchText";
import { getSortedNotes } from "./sortNotes";

export interface FilterContext {
  records: RecordReader;
  actor: Actor;
  timeZone: string;
  now: Date;
}

type Predicate = (note: Note) => boolean;

const createQueryPredicate = (query: string): Predicate => {
  const noteNumber = Number(/^#?\s*(\d+)$/.exec(query)?.[1]);
  // A pasted label, "#42 Crack in beam", has the number as one of its terms.
  const terms = normalizeText(query)
    .split(/\s+/)
    .map((word) => ({ word, number: Number(/^#(\d+)$/.exec(word)?.[1]) }));
  return (note) => {
    const text = getSearchText(note);
    return (
      note.noteNumber === noteNumber ||
      terms.every(
        ({ word, number }) => number === note.noteNumber || text.includes(word),
      )
    );
  };
};

const createShortcutPredicate = (
  shortcut: NoteShortcut,
  { records, actor, timeZone, now }: FilterContext,
): Predicate => {
  switch (shortcut) {
    case "assignedToMe":
      return (note) => isOpen(note) && note.assigneeId === actor.userId;
    case "overdue": {
      const today = getDateInZone(now, timeZone);
      return (note) => isOverdue(note, today);
    }
    case "awaitingMyCheck":
      return (note) => note.status === "resolved" && canEditNote(actor, note);
    case "seriousNotForwarded":
      return (note) =>
        isOpen(note) &&
        isSeriousOrUrgent(note) &&
        records
          .getByNote("dispatches", note.id)
          .every(({ state }) => state === "failed");
  }
};

/** Returns the UTC timestamp of midnight, `dayOffset` days after `date`. */
const getDayStart = (
  date: string,
  dayOffset: number,
  timeZone: string,
): string => {
  const midnight = addDays(parseISO(date, { in: tz(timeZone) }), dayOffset);
  return new Date(midnight.setHours(0)).toISOString();
};

const createPredicates = (
  filter: NoteFilter,
  context: FilterContext,
): Predicate[] => {
  const { records, timeZone } = context;
  const {
    stageIds,
    severities,
    statuses,
    assigneeIds,
    libraryItemId,
    isVoided = false,
  } = filter;
  const query = filter.query?.trim();
  const predicates: Predicate[] = [(note) => note.isVoided === isVoided];

  if (filter.noteIds) {
    const noteIds = new Set(filter.noteIds);
    predicates.push((note) => noteIds.has(note.id));
  }
  if (severities?.length)
    predicates.push((note) => severities.includes(note.severity));
  if (statuses?.length)
    predicates.push((note) => statuses.includes(note.status));
  if (assigneeIds?.length)
    predicates.push((note) => assigneeIds.includes(note.assigneeId));
  if (stageIds?.length) {
    const subtreeIds = getSubtreeIds(
      records.getAll("stages"),
      stageIds.filter((id) => id !== null),
    );
    predicates.push(({ stageId }) =>
      stageId === null ? stageIds.includes(null) : subtreeIds.has(stageId),
    );
  }
  if (filter.fromDate) {
    const start = getDayStart(filter.fromDate, 0, timeZone);
    predicates.push((note) => note.createdAt >= start);
  }
  if (filter.toDate) {
    const end = getDayStart(filter.toDate, 1, timeZone);
    predicates.push((note) => note.createdAt < end);
  }
  if (libraryItemId) {
    predicates.push((note) =>
      records
        .getByNote("noteLinks", note.id)
        .some((link) => link.libraryItemId === libraryItemId),
    );
  }
  if (filter.shortcut)
    predicates.push(createShortcutPredicate(filter.shortcut, context));
  if (query) predicates.push(createQueryPredicate(query));
  return predicates;
};

/** Returns the notes that meet `filter`, newest first. */
export const filterNotes = (
  filter: NoteFilter,
  context: FilterContext,
): Note[] => {
  const predicates = createPredicates(filter, context);
  return getSortedNotes(context.records.getAll("notes")).filter((note) =>
    predicates.every((predicate) => predicate(note)),
  );
};
