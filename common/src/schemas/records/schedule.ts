import { z } from "zod";
import { projectRecordSchema } from "./base";

export const stageSchema = projectRecordSchema.extend({
  parentId: z.string().nullable(),
  code: z.string(),
  name: z.string(),
  order: z.number(),
  /** `null` for a stage that a manager added manually. */
  externalUid: z.string().nullable(),
});
export type Stage = z.infer<typeof stageSchema>;

export const activitySchema = projectRecordSchema.extend({
  stageId: z.string().nullable(),
  externalUid: z.string(),
  name: z.string(),
  start: z.string(),
  finish: z.string(),
  order: z.number(),
  alertSentAt: z.string().nullable(),
});
export type Activity = z.infer<typeof activitySchema>;

export const activityGuidanceSchema = projectRecordSchema.extend({
  activityId: z.string(),
  libraryItemId: z.string(),
});
export type ActivityGuidance = z.infer<typeof activityGuidanceSchema>;
