import { z } from "zod";
import { createNullableTextSchema, emailSchema, idSchema } from "./fields";
import { MAX_FORWARD_RECIPIENTS, MAX_MESSAGE_LENGTH } from "./limits";
import { CHANNELS, dispatchSchema } from "./records/dispatches";

export const MAX_DAILY_FORWARD_EMAILS = 500;

export const forwardRequestSchema = z.object({
  id: idSchema,
  channels: z.array(z.enum(CHANNELS)).min(1),
  recipients: z
    .array(
      z.union([
        z.object({ userId: idSchema }),
        z.object({ email: emailSchema }),
      ]),
    )
    .min(1)
    .max(MAX_FORWARD_RECIPIENTS),
  message: createNullableTextSchema(MAX_MESSAGE_LENGTH).optional(),
  /** Sends at once, leaving out the photos that are not uploaded yet. */
  skipsPendingPhotos: z.boolean().optional(),
});
export type ForwardRequest = z.infer<typeof forwardRequestSchema>;

export const forwardResponseSchema = z.object({
  dispatches: z.array(dispatchSchema),
});
