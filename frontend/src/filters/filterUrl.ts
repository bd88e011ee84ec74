import {
  noteFilterSchema,
  type NoteFilter,
} from "@chalkline/common/schemas/noteFilter";
import type { Note } from "@chalkline/common/schemas/records/notes";

export interface FilterUrl {
  search: string;
  /** Holds `noteIds` as note numbers: a long list would exceed a request's size limit. */
  hash: string;
}

const LIST_FIELDS = [
  "stageIds",
  "severities",
  "statuses",
  "assigneeIds",
] as const;
const TEXT_FIELDS = [
  "libraryItemId",
  "fromDate",
  "toDate",
  "shortcut",
  "query",
] as const;
const NULL_VALUE = "none";
const HASH_PREFIX = "#notes=";

/** @param currentSearch - Its parameters that are not part of a filter are kept. */
export const formatFilterUrl = (
  filter: NoteFilter,
  notes: readonly Note[],
  currentSearch = "",
): FilterUrl => {
  const params = new URLSearchParams(currentSearch);
  for (const field of [...LIST_FIELDS, ...TEXT_FIELDS]) params.delete(field);
  for (const field of LIST_FIELDS) {
    for (const value of filter[field] ?? [])
      params.append(field, value ?? NULL_VALUE);
  }
  for (const field of TEXT_FIELDS) {
    if (filter[field]) params.set(field, filter[field]);
  }

  const noteIds = new Set(filter.noteIds);
  const hash = filter.noteIds
    ? HASH_PREFIX +
      notes
        .filter(({ id }) => noteIds.has(id))
        .map(({ noteNumber }) => noteNumber)
        .join(",")
    : "";
  return { search: params.toString(), hash };
};

/** A criterion that is not valid, as in an edited URL, is left out. */
export const parseFilterSearch = (search: string): NoteFilter => {
  const params = new URLSearchParams(search);
  const candidates = [
    ...LIST_FIELDS.filter((field) => params.has(field)).map((field) => ({
      [field]: params
        .getAll(field)
        .map((value) => (value === NULL_VALUE ? null : value)),
    })),
    ...TEXT_FIELDS.map((field) => ({
      [field]: params.get(field),
    })),
  ];
  return candidates.reduce<NoteFilter>(
    (filter, candidate) => ({
      ...filter,
      ...noteFilterSchema.safeParse(candidate).data,
    }),
    {},
  );
};

export const parseFilterHash = (
  hash: string,
  notes: readonly Note[],
): string[] | undefined => {
  if (!hash.startsWith(HASH_PREFIX)) return undefined;
  const noteNumbers = new Set<number | null>(
    hash.slice(HASH_PREFIX.length).split(",").map(Number),
  );
  return notes
    .filter(({ noteNumber }) => noteNumbers.has(noteNumber))
    .map(({ id }) => id);
};
