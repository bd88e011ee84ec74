import { buffer } from "node:stream/consumers";
import { canManageProject } from "@chalkline/common/rules/permissions";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { ActivityGuidance } from "@chalkline/common/schemas/records/schedule";
import { MAX_SCHEDULE_BYTES } from "@chalkline/common/schemas/scheduleImport";
import type { Request } from "express";
import { listPushedDeliveries } from "../../alerts/pushAlerts";
import type { ServerContext } from "../../context";
import { writeRecords } from "../../database/writeRecords";
import { enqueueAlertCheck } from "../../queue/alerts";
import type { Outline } from "../../schedule/buildOutline";
import { storeGuidanceLink } from "../../schedule/guidanceLinks";
import { applyImport, planImport } from "../../schedule/importSchedule";
import { requireProjectAccess } from "../access";
import { getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { receiveFile } from "../multipart";
import { getIdParam, type Handlers } from "../request";

export const createScheduleHandlers = (
  context: ServerContext,
): Handlers<
  "importSchedule" | "listPushedAlerts" | "linkGuidance" | "unlinkGuidance"
> => {
  const { database, workerPool, getNow } = context;

  const requireManagedProject = async (request: Request): Promise<Project> =>
    (
      await requireProjectAccess(
        database,
        getUserId(request),
        getIdParam(request),
        canManageProject,
      )
    ).project;

  const receiveOutline = async (request: Request): Promise<Outline> => {
    const bytes = await receiveFile(request, ({ readChunks }) =>
      buffer(readChunks(MAX_SCHEDULE_BYTES)),
    );
    const outline = await workerPool.run<Outline | null>("schedule", bytes);
    if (!outline)
      throw new HttpError(
        422,
        "not_a_schedule",
        "File not recognised as a schedule",
      );
    return outline;
  };

  const writeGuidanceLink = async (
    request: Request,
    deletedAt: string | null,
  ): Promise<ActivityGuidance> => {
    const project = await requireManagedProject(request);
    const link = {
      activityId: getIdParam(request, "activityId"),
      libraryItemId: getIdParam(request, "itemId"),
      deletedAt,
    };
    return writeRecords(database, project.organizationId, (writer) =>
      storeGuidanceLink(writer, project, link),
    );
  };

  return {
    importSchedule: async (request, response) => {
      const project = await requireManagedProject(request);
      const outline = await receiveOutline(request);
      if (request.query.dryRun !== "false") {
        response.json(
          (await planImport(database, project.id, outline)).summary,
        );
        return;
      }
      const summary = await writeRecords(
        database,
        project.organizationId,
        async (writer) => {
          await enqueueAlertCheck(context, writer.transaction, project.id);
          return applyImport(writer, project.id, outline, getNow());
        },
      );
      response.json(summary);
    },

    listPushedAlerts: async (request, response) => {
      const { project, actor } = await requireProjectAccess(
        database,
        getUserId(request),
        getIdParam(request),
      );
      response.json({
        deliveries: await listPushedDeliveries(
          database,
          project.id,
          actor.userId,
        ),
      });
    },

    linkGuidance: async (request, response) => {
      response.json(await writeGuidanceLink(request, null));
    },

    unlinkGuidance: async (request, response) => {
      response.json(await writeGuidanceLink(request, getNow().toISOString()));
    },
  };
};
