import { canManageProject } from "@chalkline/common/rules/permissions";
import type { Stage } from "@chalkline/common/schemas/records/schedule";
import {
  createStageRequestSchema,
  stageInputSchema,
} from "@chalkline/common/schemas/stages";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Request } from "express";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import {
  findRecord,
  listRecords,
  selectRecords,
} from "../../database/readRecords";
import { records } from "../../database/schema/records";
import { writeRecords, type RecordWriter } from "../../database/writeRecords";
import { requireProjectAccess } from "../access";
import { getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { getIdParam, type Handlers } from "../request";

interface StageWriter extends RecordWriter {
  projectId: string;
  stages: Stage[];
}

const requireStage = (stages: Stage[], request: Request): Stage => {
  const stageId = getIdParam(request, "stageId");
  const stage = stages.find(({ id }) => id === stageId);
  if (!stage)
    throw new HttpError(
      404,
      "not_found",
      `stage ${stageId} is not in this project`,
    );
  return stage;
};

/** Stages and activities share one `order` sequence. */
const getNextOrder = async (
  database: Database,
  projectId: string,
): Promise<number> => {
  const [row] = await database
    .select({ maxOrder: sql<number | null>`max((data->>'order')::int)` })
    .from(records)
    .where(
      and(
        eq(records.scopeId, projectId),
        inArray(records.collection, ["stages", "activities"]),
      ),
    );
  return (row?.maxOrder ?? -1) + 1;
};

export const createStageHandlers = ({
  database,
  getNow,
}: ServerContext): Handlers<"createStage" | "updateStage" | "deleteStage"> => {
  /** Runs `work` for a manager, with the project's stages read under the lock. */
  const writeStages = async <Result>(
    request: Request,
    work: (writer: StageWriter) => Promise<Result>,
  ): Promise<Result> => {
    const { project } = await requireProjectAccess(
      database,
      getUserId(request),
      getIdParam(request),
      canManageProject,
    );
    return writeRecords(database, project.organizationId, async (writer) =>
      work({
        ...writer,
        projectId: project.id,
        stages: await listRecords(writer.transaction, "stages", project.id),
      }),
    );
  };

  return {
    createStage: async (request, response) => {
      const stage = await writeStages(
        request,
        async ({ transaction, storeRecord, projectId, stages }) => {
          const {
            id,
            parentId = null,
            code,
            name,
          } = createStageRequestSchema.parse(request.body);
          const existingStage = await findRecord(transaction, "stages", id);
          if (existingStage?.projectId === projectId) return existingStage;
          if (existingStage)
            throw new HttpError(
              409,
              "id_in_use",
              `stage ${id} belongs to another project`,
            );
          if (
            parentId &&
            !stages.some((candidate) => candidate.id === parentId)
          ) {
            throw new HttpError(
              422,
              "invalid_reference",
              `parentId ${parentId} is not a stage of this project`,
            );
          }
          return storeRecord("stages", {
            id,
            version: 0,
            deletedAt: null,
            projectId,
            parentId,
            code,
            name,
            order: await getNextOrder(transaction, projectId),
            externalUid: null,
          });
        },
      );
      response.status(201).json(stage);
    },

    updateStage: async (request, response) => {
      const stage = await writeStages(request, ({ storeRecord, stages }) =>
        storeRecord("stages", {
          ...requireStage(stages, request),
          ...stageInputSchema.partial().parse(request.body),
        }),
      );
      response.json(stage);
    },

    /** The stage's sub-stages, activities and notes move up to its parent. */
    deleteStage: async (request, response) => {
      await writeStages(
        request,
        async ({ transaction, storeRecords, projectId, stages }) => {
          const stage = requireStage(stages, request);
          const { parentId } = stage;
          const isInStage = and(
            eq(records.scopeId, projectId),
            sql`data->>'stageId' = ${stage.id}`,
          );
          const notes = await selectRecords(transaction, "notes", isInStage);
          const activities = await selectRecords(
            transaction,
            "activities",
            isInStage,
          );
          const children = stages.filter(
            (child) => child.parentId === stage.id,
          );
          await storeRecords({
            stages: [
              ...children.map((child) => ({ ...child, parentId })),
              { ...stage, deletedAt: getNow().toISOString() },
            ],
            notes: notes.map((note) => ({ ...note, stageId: parentId })),
            activities: activities.map((activity) => ({
              ...activity,
              stageId: parentId,
            })),
          });
        },
      );
      response.sendStatus(204);
    },
  };
};
