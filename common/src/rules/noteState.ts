import type { RecordReader } from "../records/recordIndex";
import {
  PHOTO_KINDS,
  type Note,
  type NotePhoto,
  type StatusChange,
} from "../schemas/records/notes";

/** "Open" covers `open` and `in_progress`. */
export const isOpen = (note: Note): boolean =>
  !note.isVoided && (note.status === "open" || note.status === "in_progress");

/** @param today - The calendar date in the project's time zone. */
export const isOverdue = (note: Note, today: string): boolean =>
  isOpen(note) && note.dueDate !== null && note.dueDate < today;

export const isSeriousOrUrgent = ({
  severity,
}: Pick<Note, "severity">): boolean =>
  severity === "serious" || severity === "urgent";

/** Returns a note's photos: findings, then repairs, each in the order taken. */
export const getNotePhotos = (
  records: RecordReader,
  noteId: string,
): NotePhoto[] => {
  const getSortKey = ({ kind, capturedAt, id }: NotePhoto): string =>
    `${PHOTO_KINDS.indexOf(kind)} ${capturedAt} ${id}`;
  return [...records.getByNote("notePhotos", noteId)].sort((a, b) =>
    getSortKey(a) < getSortKey(b) ? -1 : 1,
  );
};

const compareByVersion = (a: StatusChange, b: StatusChange): number =>
  (a.version || Number.MAX_SAFE_INTEGER) -
  (b.version || Number.MAX_SAFE_INTEGER);

/** Returns a note's status changes in the order applied; pending ones come last. */
export const getStatusHistory = (
  records: RecordReader,
  noteId: string,
): readonly StatusChange[] => {
  const changes = records.getByNote("statusChanges", noteId);
  // Stats read every note's history, and nearly all of them arrive in order.
  const isSorted = changes.every(
    (change, index) =>
      compareByVersion(change, changes[index + 1] ?? change) <= 0,
  );
  return isSorted ? changes : [...changes].sort(compareByVersion);
};
