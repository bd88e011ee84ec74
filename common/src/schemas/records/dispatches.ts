import { z } from "zod";
import { projectRecordSchema } from "./base";

export const CHANNELS = ["chat", "email"] as const;

export const dispatchSchema = projectRecordSchema.extend({
  noteId: z.string(),
  channel: z.enum(CHANNELS),
  /** An address for e-mail, a user id for chat. */
  recipient: z.string(),
  pdfUrl: z.string().nullable(),
  state: z.enum(["queued", "sent", "failed"]),
  failureReason: z.string().nullable(),
  at: z.string(),
});
export type Dispatch = z.infer<typeof dispatchSchema>;
