import { formatUserName } from "@chalkline/common/format/notes";
import type { RecordReader } from "@chalkline/common/records/recordIndex";
import { flattenStageTree } from "@chalkline/common/rules/stageTree";
import {
  SEVERITIES,
  STATUSES,
  type Note,
} from "@chalkline/common/schemas/records/notes";
import type { TFunction } from "i18next";

export const COLUMNS = [
  "number",
  "title",
  "severity",
  "status",
  "dueDate",
  "assignee",
  "stage",
  "location",
  "createdAt",
] as const;
export type Column = (typeof COLUMNS)[number];

export interface SortOrder {
  column: Column;
  isDescending: boolean;
}

type SortKey = string | number | null;

const collator = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: "base",
});

/** Notes without a value in the column come last in both directions. */
export const sortNotes = (
  notes: Note[],
  { column, isDescending }: SortOrder,
  records: RecordReader,
  t: TFunction,
): Note[] => {
  const stageIndexes = new Map<string | null, number>(
    flattenStageTree(records.getAll("stages")).map(({ stage }, index) => [
      stage.id,
      index,
    ]),
  );
  const keyGetters: Record<Column, (note: Note) => SortKey> = {
    number: (note) => note.noteNumber,
    title: (note) => note.title,
    severity: (note) => SEVERITIES.indexOf(note.severity),
    status: (note) => STATUSES.indexOf(note.status),
    stage: (note) => stageIndexes.get(note.stageId) ?? null,
    location: (note) => note.location,
    assignee: (note) =>
      note.assigneeId && formatUserName(records, note.assigneeId, t),
    dueDate: (note) => note.dueDate,
    createdAt: (note) => Date.parse(note.createdAt),
  };

  const compareKeys = (a: SortKey, b: SortKey): number => {
    if (a === null || b === null)
      return Number(a === null) - Number(b === null);
    const difference =
      typeof a === "string" ? collator.compare(a, String(b)) : a - Number(b);
    return isDescending ? -difference : difference;
  };

  return notes
    .map((note) => ({ note, key: keyGetters[column](note) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ note }) => note);
};
