import { z } from "zod";
import { alertDataSchema } from "./alerts";
import { timeZoneSchema } from "./fields";

export const deviceRequestSchema = z.object({
  /** `null` while notifications are not permitted; left out, the stored token is kept. */
  pushToken: z
    .string()
    .regex(
      /^Expo(nent)?PushToken\[[!-~]{1,200}\]$/,
      "Expected an Expo push token",
    )
    .nullish(),
  timeZone: timeZoneSchema,
});

/** The `data` of a notification, pushed or local: what a tap on it opens. */
export const notificationTargetSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal(["note", "noteChat"]),
    projectId: z.string(),
    noteId: z.string(),
  }),
  z.object({ type: z.literal("notes"), projectId: z.string() }),
  alertDataSchema,
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
