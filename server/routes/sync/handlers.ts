import { MAX_SYNC_OPERATIONS } from "@chalkline/common/schemas/limits";
import {
  pullRequestSchema,
  pushRequestSchema,
} from "@chalkline/common/schemas/sync";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { noteVersions } from "../../database/schema/records";
import { requireNoteAccess, requireProjectAccess } from "../access";
import { getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { getIdParam, type Handlers } from "../request";
import { readChangePage } from "./pull";
import { pushOperations } from "./push";

export const createSyncHandlers = (
  context: ServerContext,
): Handlers<"pushChanges" | "pullChanges" | "getNoteVersions"> => {
  const { database } = context;
  return {
    pushChanges: async (request, response) => {
      const body = pushRequestSchema.parse(request.body);
      const { operations } = body;
      if (operations.length > MAX_SYNC_OPERATIONS) {
        throw new HttpError(
          413,
          "too_large",
          `operationCount ${operations.length} exceeds MAX_SYNC_OPERATIONS (${MAX_SYNC_OPERATIONS})`,
        );
      }
      response.json(await pushOperations(context, getUserId(request), body));
    },

    pullChanges: async (request, response) => {
      const { projectId, since, limit } = pullRequestSchema.parse(
        request.query,
      );
      const { project } = await requireProjectAccess(
        database,
        getUserId(request),
        projectId,
      );
      response
        .type("json")
        .send(await readChangePage(database, project, since, limit));
    },

    getNoteVersions: async (request, response) => {
      const { note } = await requireNoteAccess(
        database,
        getUserId(request),
        getIdParam(request),
      );
      const rows = await database
        .select()
        .from(noteVersions)
        .where(eq(noteVersions.noteId, note.id))
        .orderBy(noteVersions.id);
      response.json({ versions: rows.map(({ data }) => data) });
    },
  };
};
