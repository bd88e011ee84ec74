import type { RecordReader } from "../../records/recordIndex";
import { findMembership } from "../../rules/members";
import type { Operation } from "../../schemas/operations";
import type { NoteFields } from "../../schemas/records/notes";

type ReferenceField = "stageId" | "assigneeId";

/** Returns the fields that name a stage or member that the restored server lacks. */
export const listLostReferences = (
  { stageId, assigneeId }: Partial<NoteFields>,
  restored: RecordReader,
): ReferenceField[] => {
  const fields: ReferenceField[] = [];
  if (stageId && !restored.get("stages", stageId)) fields.push("stageId");
  if (assigneeId && !findMembership(restored.getAll("memberships"), assigneeId))
    fields.push("assigneeId");
  return fields;
};

/** Removes a stage or assignee that was added after the backup, since the server would reject it. */
export const dropLostReferences = (
  operation: Operation,
  restored: RecordReader,
): Operation => {
  const dropFromFields = <Fields extends Partial<NoteFields>>(
    fields: Fields,
  ): Fields => {
    const result = { ...fields };
    for (const field of listLostReferences(fields, restored))
      result[field] = null;
    return result;
  };

  switch (operation.type) {
    case "note.create":
      return { ...operation, payload: dropFromFields(operation.payload) };
    case "note.update":
      return {
        ...operation,
        payload: {
          ...operation.payload,
          changes: dropFromFields(operation.payload.changes),
        },
      };
    default:
      return operation;
  }
};
