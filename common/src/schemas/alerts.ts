import { z } from "zod";

/** The `data` of an alert's notification. It holds dates, since a busy day's ids would overflow a push. */
export const alertDataSchema = z.object({
  type: z.literal("alert"),
  projectId: z.string(),
  startDates: z.array(z.string()),
});
export type AlertData = z.infer<typeof alertDataSchema>;

/** A user was alerted to an activity's `start` at `sentAt`. */
export const alertDeliverySchema = z.object({
  activityId: z.string(),
  start: z.string(),
  sentAt: z.coerce.date(),
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

export const alertDeliveryListSchema = z.object({
  deliveries: z.array(alertDeliverySchema),
});
