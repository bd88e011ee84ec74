import {
  readMarkerListSchema,
  type ReadMarker,
} from "@chalkline/common/schemas/chat";
import { MAX_MESSAGE_PAGE_SIZE } from "@chalkline/common/schemas/limits";
import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import { readMessagePage } from "../../chat/readMessages";
import { isInThread, requireThread } from "../../chat/threads";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { messages, readMarkers } from "../../database/schema/chat";
import { requireProjectAccess, type ProjectAccess } from "../access";
import { getUserId } from "../auth/middleware";
import { getIdParam, type Handlers } from "../request";

const DEFAULT_PAGE_SIZE = 200;

const pageQuerySchema = z.object({
  after: z.coerce.number().pipe(z.int32().min(0)).default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .transform((limit) => Math.min(limit, MAX_MESSAGE_PAGE_SIZE))
    .default(DEFAULT_PAGE_SIZE),
});

const listReadMarkers = (
  database: Database,
  { project, actor }: ProjectAccess,
): Promise<ReadMarker[]> =>
  database
    .select({ chatId: readMarkers.chatId, sequence: readMarkers.sequence })
    .from(readMarkers)
    .where(
      and(
        eq(readMarkers.userId, actor.userId),
        eq(readMarkers.projectId, project.id),
      ),
    );

export const createChatHandlers = ({
  database,
}: ServerContext): Handlers<
  "listThreadMessages" | "listProjectMessages" | "advanceReadMarkers"
> => ({
  listThreadMessages: async (request, response) => {
    const range = pageQuerySchema.parse(request.query);
    const thread = await requireThread(
      database,
      getUserId(request),
      getIdParam(request),
    );
    response.json(await readMessagePage(database, isInThread(thread), range));
  },

  listProjectMessages: async (request, response) => {
    const range = pageQuerySchema.parse(request.query);
    const access = await requireProjectAccess(
      database,
      getUserId(request),
      getIdParam(request),
    );
    const page = await readMessagePage(
      database,
      eq(messages.projectId, access.project.id),
      range,
    );
    response.json({
      ...page,
      readMarkers: page.hasMore ? [] : await listReadMarkers(database, access),
    });
  },

  advanceReadMarkers: async (request, response) => {
    const markers = readMarkerListSchema.parse(request.body).readMarkers;
    const { project, actor } = await requireProjectAccess(
      database,
      getUserId(request),
      getIdParam(request),
    );
    // The join drops a marker that names no message of the project.
    await database.execute(sql`
      insert into read_markers (user_id, organization_id, project_id, chat_id, sequence)
      select ${actor.userId}, ${project.organizationId}, ${project.id}, chat_id, max(sequence)
      from json_to_recordset(${JSON.stringify(markers)}) as markers ("chatId" uuid, sequence integer)
      join messages using (sequence)
      where project_id = ${project.id} and chat_id = "chatId"
      group by chat_id
      on conflict (user_id, project_id, chat_id) do update
      set sequence = greatest(read_markers.sequence, excluded.sequence)`);
    response.sendStatus(204);
  },
});
