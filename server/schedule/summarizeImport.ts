import type {
  Activity,
  Stage,
} from "@chalkline/common/schemas/records/schedule";
import type { ImportSummary } from "@chalkline/common/schemas/scheduleImport";
import type { Outline } from "./buildOutline";
import { indexByUid, type Schedule } from "./matchRecords";

const MAX_LISTED_NAMES = 50;

type Row = Stage | Activity;

/** Leaves out `code` and `order`, which shift whenever a row is inserted above. */
const serializeComparedFields = (row: Row): string =>
  JSON.stringify(
    "start" in row
      ? [row.name, row.stageId, row.start, row.finish]
      : [row.name, row.parentId],
  );

const indexRows = ({ stages, activities }: Schedule): Map<string | null, Row> =>
  indexByUid(
    [...stages, ...activities]
      .filter(({ deletedAt }) => deletedAt === null)
      .sort((a, b) => a.order - b.order),
  );

const listNames = (rows: { name: string }[]): string[] =>
  rows.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);

export const summarizeImport = (
  stored: Schedule,
  imported: Schedule,
  skippedTasks: Outline["skippedTasks"],
): ImportSummary => {
  const storedRows = indexRows(stored);
  const importedRows = indexRows(imported);
  const added = [...importedRows.values()].filter(
    ({ externalUid }) => !storedRows.has(externalUid),
  );
  const removed = [...storedRows.values()].filter(
    ({ externalUid }) => !importedRows.has(externalUid),
  );
  const updated = [...importedRows.values()].filter((row) => {
    const storedRow = storedRows.get(row.externalUid);
    return (
      storedRow !== undefined &&
      serializeComparedFields(storedRow) !== serializeComparedFields(row)
    );
  });

  return {
    added: added.length,
    updated: updated.length,
    skipped: skippedTasks.length,
    removed: removed.length,
    skippedTasks: skippedTasks.map(({ externalUid, reason }) => ({
      externalUid,
      reason,
    })),
    taskNames: {
      added: listNames(added),
      updated: listNames(updated),
      skipped: listNames(skippedTasks),
      removed: listNames(removed),
    },
  };
};
