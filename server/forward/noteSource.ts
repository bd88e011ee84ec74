import assert from "node:assert";
import type { DocumentContext } from "@chalkline/common/documents/noteBlocks";
import { sanitizeFileName } from "@chalkline/common/format/fileNames";
import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { groupRecords } from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { and, eq, inArray, or } from "drizzle-orm";
import type { Database } from "../database/connection";
import { selectRecordRows } from "../database/readRecords";
import type { ForwardRow } from "../database/schema/forwards";
import { records } from "../database/schema/records";

export interface NoteSource extends DocumentContext {
  note: Note;
}

/** Loads all that a note's PDF shows, in one consistent read. */
export const loadNoteSource = async (
  database: Database,
  {
    projectId,
    noteId,
    language,
  }: Pick<ForwardRow, "projectId" | "noteId" | "language">,
): Promise<NoteSource> => {
  const rows = await selectRecordRows(
    database,
    or(
      and(
        eq(records.scopeId, projectId),
        inArray(records.collection, ["projects", "memberships", "stages"]),
      ),
      and(eq(records.id, noteId), eq(records.collection, "notes")),
      and(
        eq(records.noteId, noteId),
        inArray(records.collection, ["notePhotos", "noteLinks"]),
      ),
    ),
  );
  const index = createRecordIndex(groupRecords(rows));
  const project = index.get("projects", projectId);
  const note = index.get("notes", noteId);
  assert(project && note);
  return {
    records: index,
    project,
    note,
    language,
    t: getTranslator(language),
  };
};

/** Returns "BA-01 - 42 - Crack in beam.pdf"; the project's name stands in for a missing code. */
export const getPdfFileName = ({ project, note }: NoteSource): string =>
  sanitizeFileName(
    `${[project.code ?? project.name, note.noteNumber, note.title].join(" - ")}.pdf`,
  );
