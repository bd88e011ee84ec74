import assert from "node:assert";
import type { Operation } from "@chalkline/common/schemas/operations";
import {
  flattenRecords,
  type RecordEntry,
} from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { OperationResult } from "@chalkline/common/schemas/sync";
import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { isAnyId } from "../../database/readRecords";
import {
  appliedOperations,
  noteCounters,
  noteVersions,
} from "../../database/schema/records";
import { writeRecords } from "../../database/writeRecords";
import type { ProjectAccess } from "../access";
import { evaluateBatch, type ConfirmedResult } from "./evaluateBatch";
import { loadBatchRecords } from "./loadBatchRecords";

export interface BatchOutcome {
  results: OperationResult[];
  entries: RecordEntry[];
}

const loadEarlierResults = (
  transaction: Database,
  project: Project,
  operations: Operation[],
): Promise<ConfirmedResult[]> =>
  transaction
    .select({ id: appliedOperations.id, status: appliedOperations.status })
    .from(appliedOperations)
    .where(
      and(
        isAnyId(
          appliedOperations.id,
          operations.map(({ id }) => id),
        ),
        eq(appliedOperations.projectId, project.id),
      ),
    );

const storeResults = async (
  transaction: Database,
  project: Project,
  results: ConfirmedResult[],
): Promise<void> => {
  if (results.length === 0) return;
  await transaction.execute(sql`
    insert into applied_operations (id, project_id, organization_id, status)
    select id, ${project.id}, ${project.organizationId}, status
    from json_to_recordset(${JSON.stringify(results)}) as (id uuid, status text)`);
};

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
  const [counter] = await transaction
    .insert(noteCounters)
    .values({
      projectId: project.id,
      organizationId: project.organizationId,
      lastNoteNumber: newNoteCount,
    })
    .onConflictDoUpdate({
      target: noteCounters.projectId,
      set: {
        lastNoteNumber: sql`${noteCounters.lastNoteNumber} + ${newNoteCount}`,
      },
    })
    .returning();
  assert(counter);
  let nextNumber = counter.lastNoteNumber - newNoteCount + 1;
  return notes.map((note) =>
    note.noteNumber === null ? { ...note, noteNumber: nextNumber++ } : note,
  );
};

/** Evaluates and stores one project's operations in one transaction. */
export const commitBatch = (
  context: ServerContext,
  { project, actor: { userId } }: ProjectAccess,
  operations: Operation[],
): Promise<BatchOutcome> =>
  writeRecords(
    context.database,
    project.organizationId,
    async ({ transaction, storeRecords }) => {
      const { results, newResults, changed, unchanged, versions } =
        evaluateBatch({
          ...(await loadBatchRecords(transaction, project, userId, operations)),
          earlierResults: await loadEarlierResults(
            transaction,
            project,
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
      return { results, entries: [...flattenRecords(stored), ...unchanged] };
    },
  );
