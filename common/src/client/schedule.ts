import type { z } from "zod";
import {
  activityGuidanceSchema,
  stageSchema,
  type Activity,
  type ActivityGuidance,
  type Stage,
} from "../schemas/records/schedule";
import type {
  createStageRequestSchema,
  stageInputSchema,
} from "../schemas/stages";
import { emptyResponseSchema, type JsonApi } from "./api";

export const createStage = (
  api: JsonApi,
  projectId: string,
  body: z.infer<typeof createStageRequestSchema>,
): Promise<Stage> =>
  api.request({
    method: "POST",
    path: `/projects/${projectId}/stages`,
    body,
    schema: stageSchema,
  });

export const updateStage = (
  api: JsonApi,
  { projectId, id }: Stage,
  body: z.infer<typeof stageInputSchema>,
): Promise<Stage> =>
  api.request({
    method: "PATCH",
    path: `/projects/${projectId}/stages/${id}`,
    body,
    schema: stageSchema,
  });

export const deleteStage = (
  api: JsonApi,
  { projectId, id }: Stage,
): Promise<void> =>
  api.request({
    method: "DELETE",
    path: `/projects/${projectId}/stages/${id}`,
    schema: emptyResponseSchema,
  });

export const setGuidanceLink = (
  api: JsonApi,
  { projectId, id }: Activity,
  itemId: string,
  isLinked: boolean,
): Promise<ActivityGuidance> =>
  api.request({
    method: isLinked ? "PUT" : "DELETE",
    path: `/projects/${projectId}/activities/${id}/guidance/${itemId}`,
    schema: activityGuidanceSchema,
  });
