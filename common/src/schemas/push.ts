import { z } from "zod";
import { timeZoneSchema } from "./fields";

export const deviceRequestSchema = z.object({
  /** `null` while notifications are not permitted, or push is unavailable. */
  pushToken: z
    .string()
    .regex(
      /^Expo(nent)?PushToken\[[!-~]{1,200}\]$/,
      "Expected an Expo push token",
    )
    .nullable(),
  timeZone: timeZoneSchema,
});

/** The `data` of a notification, pushed or local: what a tap on it opens. */
export const notificationTargetSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("note"),
    projectId: z.string(),
    noteId: z.string(),
  }),
  z.object({
    type: z.literal("noteChat"),
    projectId: z.string(),
    noteId: z.string(),
  }),
  z.object({ type: z.literal("notes"), projectId: z.string() }),
  z.object({
    type: z.literal("alert"),
    projectId: z.string(),
    /** Absent when the alert covers several activities. */
    activityId: z.string().nullish(),
  }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
