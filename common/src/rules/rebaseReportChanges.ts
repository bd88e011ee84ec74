import isEqual from "fast-deep-equal";
import type { NoteOverride, ReportContent } from "../schemas/reports";

type NoteOverrides = ReportContent["noteOverrides"];

/** Keeps both sides' additions and removals. The order is the remote one unless `local` changed it. */
const mergeNoteIds = (
  base: string[],
  local: string[],
  remote: string[],
): string[] => {
  const removedIds = new Set(
    base.filter((id) => !local.includes(id) || !remote.includes(id)),
  );
  const isReordered = !isEqual(
    local.filter((id) => base.includes(id)),
    base.filter((id) => local.includes(id)),
  );
  const orderedIds = isReordered
    ? [...local, ...remote]
    : [...remote, ...local];
  return [...new Set(orderedIds)].filter((id) => !removedIds.has(id));
};

const mergeOverride = (
  base: NoteOverride = {},
  local: NoteOverride = {},
  remote: NoteOverride = {},
): NoteOverride => {
  const mergeField = <Field extends keyof NoteOverride>(
    field: Field,
  ): NoteOverride[Field] =>
    isEqual(local[field], base[field]) ? remote[field] : local[field];
  return {
    title: mergeField("title"),
    body: mergeField("body"),
    hiddenPhotoIds: mergeField("hiddenPhotoIds"),
  };
};

const mergeOverrides = (
  base: NoteOverrides,
  local: NoteOverrides,
  remote: NoteOverrides,
): NoteOverrides =>
  Object.fromEntries(
    Object.keys({ ...local, ...remote }).map((noteId) => [
      noteId,
      mergeOverride(base[noteId], local[noteId], remote[noteId]),
    ]),
  );

/**
 * Rewrites `changes`, which were made on `base`, to apply to `remote`. A save replaces
 * `noteIds` and `noteOverrides` whole, so they must include the remote edits.
 */
export const rebaseReportChanges = (
  changes: Partial<ReportContent>,
  base: ReportContent,
  remote: ReportContent,
): Partial<ReportContent> => {
  const { noteIds, noteOverrides } = changes;
  return {
    ...changes,
    ...(noteIds && {
      noteIds: mergeNoteIds(base.noteIds, noteIds, remote.noteIds),
    }),
    ...(noteOverrides && {
      noteOverrides: mergeOverrides(
        base.noteOverrides,
        noteOverrides,
        remote.noteOverrides,
      ),
    }),
  };
};
