import type { RecordReader } from "../records/recordIndex";
import type { Note, NotePhoto } from "../schemas/records/notes";
import type {
  NoteOverride,
  ReportContent,
  ReportSummary,
} from "../schemas/reports";
import { getNotePhotos } from "./noteState";
import { canManageProject, type Actor } from "./permissions";
import { flattenStageTree } from "./stageTree";

export interface StageGroup {
  stageId: string | null;
  notes: Note[];
}

export type ReportStatus = "shared" | "draft" | "issued";

/** A `shared` report left a phone as a PDF, and was not sent to web editing. */
export const getReportStatus = ({
  issuedAt,
  webEditable,
}: ReportSummary): ReportStatus => {
  if (issuedAt) return "issued";
  return webEditable ? "draft" : "shared";
};

export const canDeleteReport = (
  actor: Actor,
  { createdBy }: Pick<ReportSummary, "createdBy">,
): boolean => canManageProject(actor) || createdBy === actor.userId;

/** Returns the `noteIds` of a new report on `filteredNotes`, which are newest first. */
export const getInitialNoteIds = (filteredNotes: Note[]): string[] =>
  filteredNotes
    .filter(({ isVoided }) => !isVoided)
    .map(({ id }) => id)
    .reverse();

/**
 * Groups a report's notes by stage, in WBS order with "No stage" last. Within a
 * stage they keep the order of `noteIds`. Voided notes are left out.
 */
export const groupNotesByStage = (
  noteIds: string[],
  records: RecordReader,
): StageGroup[] => {
  const notesByStageId = new Map<string | null, Note[]>(
    flattenStageTree(records.getAll("stages")).map(({ stage }) => [
      stage.id,
      [],
    ]),
  );
  const notesWithoutStage: Note[] = [];
  notesByStageId.set(null, notesWithoutStage);

  for (const noteId of noteIds) {
    const note = records.get("notes", noteId);
    if (note && !note.isVoided)
      (notesByStageId.get(note.stageId) ?? notesWithoutStage).push(note);
  }
  return [...notesByStageId]
    .map(([stageId, notes]) => ({ stageId, notes }))
    .filter(({ notes }) => notes.length > 0);
};

/** Returns a copy of `note` in the report's words. A blank title keeps the note's own. */
export const applyNoteOverride = (
  note: Note,
  { title = "", body = note.body }: NoteOverride = {},
): Note => ({
  ...note,
  title: title.trim() || note.title,
  body,
});

export const getIncludedPhotos = (
  records: RecordReader,
  noteId: string,
  { hiddenPhotoIds = [] }: NoteOverride = {},
): NotePhoto[] =>
  getNotePhotos(records, noteId).filter(
    ({ id }) => !hiddenPhotoIds.includes(id),
  );

/** Returns every photo that the report's document shows. */
export const listReportPhotos = (
  { noteIds, noteOverrides }: ReportContent,
  records: RecordReader,
): NotePhoto[] =>
  groupNotesByStage(noteIds, records)
    .flatMap(({ notes }) => notes)
    .flatMap(({ id }) => getIncludedPhotos(records, id, noteOverrides[id]));
