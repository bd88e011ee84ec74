import type {
  OperationInput,
  PayloadOf,
} from "@chalkline/common/schemas/operations";
import type {
  NoteVersion,
  Status,
} from "@chalkline/common/schemas/records/notes";
import { requireSuccess } from "./http";
import { pushOperations } from "./notes";
import type { TestUser } from "./serverControl";

export const buildNoteUpdate = (
  id: string,
  changes: PayloadOf<"note.update">["changes"],
  fields: Partial<PayloadOf<"note.update">> = {},
): OperationInput => ({
  type: "note.update",
  payload: { id, changes, updatedAt: new Date().toISOString(), ...fields },
});

export const buildStatusChange = (
  noteId: string,
  from: Status,
  to: Status,
): OperationInput => ({
  type: "note.changeStatus",
  payload: { noteId, from, to, at: new Date().toISOString() },
});

/** Pushes `inputs`, and returns each one's status, or the code of its rejection. */
export const pushForOutcomes = async (
  user: TestUser,
  projectId: string,
  inputs: OperationInput[],
): Promise<string[]> => {
  const { results } = await pushOperations(user, projectId, inputs);
  return results.map((result) =>
    result.status === "rejected" ? result.error.code : result.status,
  );
};

export const getNoteVersions = async (
  user: TestUser,
  noteId: string,
): Promise<NoteVersion[]> => {
  const { versions } = await requireSuccess<{ versions: NoteVersion[] }>(
    user.http.get(`/notes/${noteId}/versions`),
  );
  return versions;
};
