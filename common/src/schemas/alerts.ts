import { z } from "zod";

/** The `data` of an alert's notification, local or pushed. */
export const alertDataSchema = z.object({
  type: z.literal("alert"),
  projectId: z.string(),
  activityIds: z.array(z.string()),
});
