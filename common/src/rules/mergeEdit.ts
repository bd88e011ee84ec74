import isEqual from "fast-deep-equal";
import type { Edit, EditTracking, NoteVersion } from "../schemas/records/notes";

interface MergeInput<Fields> {
  current: Fields;
  tracking: EditTracking;
  /** The edit that wrote every field not listed in `tracking.fieldEdits`. */
  creation: Edit;
  changes: Partial<Fields>;
  /** The values that the editor saw before making `changes`. */
  previous: Partial<Fields>;
  edit: Edit;
  now: string;
}

type Version<Fields> = Pick<
  NoteVersion,
  "at" | "byUserId" | "reason" | "replacedBy" | "replacedFields"
> & { fields: Fields };

interface MergeResult<Fields> {
  merged: Fields & EditTracking;
  /** Empty when the edit changes nothing. */
  versions: Version<Fields>[];
  isSuperseded: boolean;
}

const getLatestEdit = (edits: Edit[]): Edit =>
  edits.reduce((latest, edit) => (edit.at >= latest.at ? edit : latest));

/**
 * Merges an edit field by field. A field that still has its `previous` value
 * is updated. Any other is in conflict, and the later timestamp wins; a tie
 * goes to this edit. Every value that does not survive is kept in `versions`.
 */
export const mergeEdit = <Fields extends object>({
  current,
  tracking,
  creation,
  changes,
  previous,
  edit,
  now,
}: MergeInput<Fields>): MergeResult<Fields> => {
  const changedFields = (
    Object.keys(changes) as (keyof Fields & string)[]
  ).filter(
    (field) =>
      changes[field] !== undefined && !isEqual(changes[field], current[field]),
  );
  const winningValues: Partial<Fields> = {};
  const losingValues: Partial<Fields> = {};
  const overwrittenEdits: Edit[] = [];
  const prevailingEdits: Edit[] = [];
  let { fieldEdits, lostEdits } = tracking;
  let reason: NoteVersion["reason"] = "edited";

  for (const field of changedFields) {
    const existingEdit = fieldEdits?.[field] ?? creation;
    const isConflict = !isEqual(previous[field], current[field]);
    if (isConflict && edit.at < existingEdit.at) {
      losingValues[field] = changes[field];
      prevailingEdits.push(existingEdit);
      lostEdits = { ...lostEdits, [edit.byUserId]: now };
      continue;
    }
    if (isConflict && previous[field] !== undefined) {
      reason = "conflict";
      lostEdits = { ...lostEdits, [existingEdit.byUserId]: now };
    }
    winningValues[field] = changes[field];
    overwrittenEdits.push(existingEdit);
    // A field's timestamp never decreases, even when the editor's clock is slow.
    const { at } = getLatestEdit([existingEdit, edit]);
    fieldEdits = { ...fieldEdits, [field]: { ...edit, at } };
  }

  const fields = { ...current, ...winningValues };
  const versions: Version<Fields>[] = [];
  if (overwrittenEdits.length > 0) {
    versions.push({
      ...getLatestEdit(overwrittenEdits),
      fields: current,
      reason,
      replacedBy: edit,
      replacedFields: Object.keys(winningValues),
    });
  }
  if (prevailingEdits.length > 0) {
    versions.push({
      ...edit,
      fields: { ...fields, ...losingValues },
      reason: "conflict",
      replacedBy: getLatestEdit(prevailingEdits),
      replacedFields: Object.keys(losingValues),
    });
  }
  return {
    merged: { ...fields, fieldEdits, lostEdits },
    versions,
    isSuperseded: prevailingEdits.length > 0,
  };
};
