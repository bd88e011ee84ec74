import { groupRecords } from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/connection";
import { selectRecordRows } from "../database/readRecords";
import { messages } from "../database/schema/chat";
import { records } from "../database/schema/records";
import { findProjectAccess } from "../routes/access";
import { HttpError } from "../routes/errors";

export interface Thread {
  project: Project;
  /** Absent for the project's own thread. */
  note?: Note;
}

export const isInThread = ({ project, note }: Thread): SQL =>
  sql`${messages.projectId} = ${project.id} and ${messages.chatId} = ${(note ?? project).id}`;

/** Throws 404 for an unknown `chatId`, and 403 unless the user is an active member. */
export const requireThread = async (
  database: Database,
  userId: string,
  chatId: string,
): Promise<Thread> => {
  const { notes = [], projects = [] } = groupRecords(
    await selectRecordRows(database, eq(records.id, chatId)),
  );
  // Clients choose ids, so a note and another company's project can share one.
  const candidates = [
    ...notes.map((note) => ({ projectId: note.projectId, note })),
    ...projects.map(({ id }) => ({ projectId: id, note: undefined })),
  ];
  if (candidates.length === 0)
    throw new HttpError(
      404,
      "not_found",
      `chatId ${chatId} is neither a note nor a project`,
    );

  for (const { projectId, note } of candidates) {
    const access = await findProjectAccess(database, userId, projectId);
    if (access) return { project: access.project, note };
  }
  throw new HttpError(
    403,
    "not_a_member",
    `The user is not an active member of the project of chatId ${chatId}`,
  );
};
