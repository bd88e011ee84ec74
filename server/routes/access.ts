import type { Actor } from "@chalkline/common/rules/permissions";
import { groupRecords } from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type {
  Membership,
  Project,
} from "@chalkline/common/schemas/records/projects";
import type { Database } from "../database/connection";
import { runPreparedQuery } from "../database/preparedQuery";
import {
  findRecord,
  SELECT_RECORD_ROWS,
  type RecordRow,
} from "../database/readRecords";
import { HttpError } from "./errors";

export interface ProjectAccess {
  project: Project;
  /** The caller's active membership. */
  actor: Membership;
}

type Permission = (actor: Actor) => boolean;

/** Returns `null` unless the user is an active member of the project. */
export const findProjectAccess = async (
  database: Database,
  userId: string,
  projectId: string,
): Promise<ProjectAccess | null> => {
  const { rows } = await runPreparedQuery<RecordRow>(
    database,
    `${SELECT_RECORD_ROWS}
    where (collection = 'projects' and id = $1)
      or (collection = 'memberships' and scope_id = $1 and data->>'userId' = $2)`,
    [projectId, userId],
  );
  const { projects: [project] = [], memberships: [actor] = [] } =
    groupRecords(rows);
  return project && actor?.status === "active" ? { project, actor } : null;
};

export const requirePermission = (
  actor: Actor,
  isPermitted: Permission,
): void => {
  if (!isPermitted(actor))
    throw new HttpError(
      403,
      "forbidden",
      `role ${actor.role} does not permit this request`,
    );
};

/** Throws 403 for a non-member, and for a member whom `isPermitted` refuses. */
export const requireProjectAccess = async (
  database: Database,
  userId: string,
  projectId: string,
  isPermitted?: Permission,
): Promise<ProjectAccess> => {
  const access = await findProjectAccess(database, userId, projectId);
  if (!access)
    throw new HttpError(
      403,
      "not_a_member",
      "The user is not an active member of the project",
    );
  if (isPermitted) requirePermission(access.actor, isPermitted);
  return access;
};

/** As `requireProjectAccess` for the note's project; 404 for an unknown note. */
export const requireNoteAccess = async (
  database: Database,
  userId: string,
  noteId: string,
  isPermitted?: Permission,
): Promise<ProjectAccess & { note: Note }> => {
  const note = await findRecord(database, "notes", noteId);
  if (!note)
    throw new HttpError(404, "not_found", `note ${noteId} does not exist`);
  return {
    note,
    ...(await requireProjectAccess(
      database,
      userId,
      note.projectId,
      isPermitted,
    )),
  };
};
