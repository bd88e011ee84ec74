import { z } from "zod";

/** `version` is 0 until the server has stored the record. */
export const baseRecordSchema = z.object({
  id: z.string(),
  version: z.number(),
  deletedAt: z.string().nullable(),
});

export const projectRecordSchema = baseRecordSchema.extend({
  projectId: z.string(),
});
