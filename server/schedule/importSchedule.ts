import { isDeepStrictEqual } from "node:util";
import type {
  Activity,
  Stage,
} from "@chalkline/common/schemas/records/schedule";
import type { ImportSummary } from "@chalkline/common/schemas/scheduleImport";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { listRecords, selectRecords } from "../database/readRecords";
import { records } from "../database/schema/records";
import type { RecordWriter } from "../database/writeRecords";
import type { Outline } from "./buildOutline";
import { matchRecords, type Schedule } from "./matchRecords";
import { summarizeImport } from "./summarizeImport";

interface ImportPlan {
  stored: Schedule;
  imported: Schedule;
  summary: ImportSummary;
}

/** Compares `outline` with the project's schedule, and writes nothing. */
export const planImport = async (
  database: Database,
  projectId: string,
  outline: Outline,
): Promise<ImportPlan> => {
  const stored = {
    stages: await listRecords(database, "stages", projectId),
    // With the deleted ones, so that a task that returns regains its guidance links.
    activities: await selectRecords(
      database,
      "activities",
      eq(records.scopeId, projectId),
    ),
  };
  const imported = matchRecords(projectId, outline, stored);
  return {
    stored,
    imported,
    summary: summarizeImport(stored, imported, outline.skippedTasks),
  };
};

const listNoteStageIds = async (
  database: Database,
  projectId: string,
): Promise<Set<string | null>> => {
  const rows = await database
    .selectDistinct({ stageId: sql<string | null>`data->>'stageId'` })
    .from(records)
    .where(
      and(eq(records.scopeId, projectId), eq(records.collection, "notes")),
    );
  return new Set(rows.map(({ stageId }) => stageId));
};

/** Returns the imported rows that differ from the stored ones, and the stored rows that the file lacks. */
const diffRows = <Row extends Stage | Activity>(
  storedRows: Row[],
  importedRows: Row[],
): { changed: Row[]; missing: Row[] } => {
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const importedIds = new Set(importedRows.map(({ id }) => id));
  return {
    changed: importedRows.filter(
      (row) => !isDeepStrictEqual(row, storedById.get(row.id)),
    ),
    missing: storedRows.filter(
      ({ id, deletedAt }) => deletedAt === null && !importedIds.has(id),
    ),
  };
};

/**
 * Deletes the imported stages among `missingStages`. One that holds a note or
 * a manual stage, at any depth, becomes a manual stage instead.
 */
const removeStages = (
  missingStages: Stage[],
  noteStageIds: Set<string | null>,
  deletedAt: string,
): Stage[] => {
  const stagesById = new Map<string | null, Stage>(
    missingStages.map((stage) => [stage.id, stage]),
  );
  const keptStages = new Set(
    missingStages.filter(
      ({ id, externalUid }) => externalUid === null || noteStageIds.has(id),
    ),
  );
  // A Set's iterator also visits the entries that are added during the loop.
  for (const { parentId } of keptStages) {
    const parent = stagesById.get(parentId);
    if (parent) keptStages.add(parent);
  }
  return missingStages
    .filter(({ externalUid }) => externalUid !== null)
    .map((stage) =>
      keptStages.has(stage)
        ? { ...stage, externalUid: null }
        : { ...stage, deletedAt },
    );
};

/** Makes the project's schedule match `outline`, writing only the records that differ. */
export const applyImport = async (
  { transaction, storeRecords }: RecordWriter,
  projectId: string,
  outline: Outline,
  now: Date,
): Promise<ImportSummary> => {
  const { stored, imported, summary } = await planImport(
    transaction,
    projectId,
    outline,
  );
  const stages = diffRows(stored.stages, imported.stages);
  const activities = diffRows(stored.activities, imported.activities);
  const noteStageIds = await listNoteStageIds(transaction, projectId);
  const deletedAt = now.toISOString();
  await storeRecords({
    stages: [
      ...stages.changed,
      ...removeStages(stages.missing, noteStageIds, deletedAt),
    ],
    activities: [
      ...activities.changed,
      ...activities.missing.map((activity) => ({ ...activity, deletedAt })),
    ],
  });
  return summary;
};
