import { useSession } from "@app/context/SessionContext";
import { diffFields } from "@chalkline/common/drafts/buildDraftOperations";
import type { OperationInput } from "@chalkline/common/schemas/operations";
import type {
  Note,
  NoteFields,
  Status,
} from "@chalkline/common/schemas/records/notes";

interface NoteActions {
  updateFields: (fields: Partial<NoteFields>) => Promise<void>;
  changeStatus: (to: Status, comment?: string) => Promise<void>;
}

/** The one-step changes of Note detail. They are queued like any other save. */
export const useNoteActions = (note: Note): NoteActions => {
  const { client, device } = useSession();

  const saveOperation = async (operation: OperationInput): Promise<void> => {
    await client.saveNote({ noteId: note.id, operations: [operation] });
    device.playSuccessHaptic();
  };

  return {
    updateFields: (fields) =>
      saveOperation({
        type: "note.update",
        payload: {
          id: note.id,
          ...diffFields<NoteFields>(note, fields),
          updatedAt: device.getNow().toISOString(),
        },
      }),
    changeStatus: (to, comment) =>
      saveOperation({
        type: "note.changeStatus",
        payload: {
          noteId: note.id,
          from: note.status,
          to,
          comment,
          at: device.getNow().toISOString(),
        },
      }),
  };
};
