import assert from "node:assert";
import type { Operation } from "@chalkline/common/schemas/operations";
import {
  flattenRecords,
  type RecordEntry,
} from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { OperationResult } from "@chalkline/common/schemas/sync";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { runPreparedQuery } from "../../database/preparedQuery";
import { noteVersions } from "../../database/schema/records";
import { writeRecords } from "../../database/writeRecords";
import { enqueueNoteChangePushes } from "../../push/noteChangePushes";
import type { ProjectAccess } from "../access";
import { loadEarlierResults, storeResults } from "./appliedOperations";
import { parseCursor } from "./cursor";
import { evaluateBatch } from "./evaluateBatch";
import { loadBatchRecords } from "./loadBatchRecords";

export interface BatchOutcome {
  results: OperationResult[];
  entries: RecordEntry[];
}

/** Gives the new notes among `notes` the project's next numbers, in order. */
const assignNoteNumbers = async (
  transaction: Database,
  project: Project,
  notes: Note[],
): Promise<Note[]> => {
  const newNoteCount = notes.filter(
    ({ noteNumber }) => noteNumber === null,
  ).length;
  if (newNoteCount === 0) return notes;
  const {
    rows: [counter],
  } = await runPreparedQuery<{ lastNoteNumber: number }>(
    transaction,
    `insert into note_counters (project_id, organization_id, last_note_number)
    values ($1, $2, $3)
    on conflict (project_id) do update
    set last_note_number = note_counters.last_note_number + excluded.last_note_number
    returning last_note_number as "lastNoteNumber"`,
    [project.id, project.organizationId, newNoteCount],
  );
  assert(counter);
  let nextNumber = counter.lastNoteNumber - newNoteCount + 1;
  return notes.map((note) =>
    note.noteNumber === null ? { ...note, noteNumber: nextNumber++ } : note,
  );
};

/** Evaluates and stores one project's operations in one transaction. Throws 409 when `cursor` predates a restore. */
export const commitBatch = (
  context: ServerContext,
  { project, actor: { userId } }: ProjectAccess,
  operations: Operation[],
  cursor: string | undefined,
): Promise<BatchOutcome> =>
  writeRecords(
    context.database,
    project.organizationId,
    async ({ transaction, organization, storeRecords }) => {
      parseCursor(cursor, organization);
      const {
        results,
        newResults,
        changed,
        unchanged,
        versions,
        previousNotes,
      } = evaluateBatch({
        ...(await loadBatchRecords(transaction, project, userId, operations)),
        earlierResults: await loadEarlierResults(
          transaction,
          project.id,
          operations,
        ),
        operations,
        userId,
        now: context.getNow().toISOString(),
      });

      const notes = await assignNoteNumbers(
        transaction,
        project,
        changed.notes ?? [],
      );
      const stored = await storeRecords({ ...changed, notes });
      await storeResults(transaction, project, newResults);
      if (versions.length > 0) {
        await transaction.insert(noteVersions).values(
          versions.map((data) => ({
            organizationId: project.organizationId,
            noteId: data.noteId,
            data,
          })),
        );
      }
      await enqueueNoteChangePushes(context, transaction, {
        projectId: project.id,
        actorId: userId,
        changed,
        previousNotes,
      });
      return { results, entries: [...flattenRecords(stored), ...unchanged] };
    },
  );
