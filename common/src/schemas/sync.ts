import { z } from "zod";
import { errorBodySchema } from "./errors";
import { idSchema, timestampSchema } from "./fields";
import { MAX_PULL_PAGE_SIZE } from "./limits";
import { recordsSchema } from "./records/collections";

/** Operations are parsed one by one, so that an invalid one is rejected alone. */
export const pushRequestSchema = z.object({
  sentAt: timestampSchema,
  /** The client's cursor of the operations' project. */
  cursor: z.string().nullish(),
  operations: z.array(z.unknown()),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const operationResultSchema = z.discriminatedUnion("status", [
  z.object({ id: z.string(), status: z.enum(["applied", "superseded"]) }),
  z.object({
    id: z.string().nullable(),
    status: z.literal("rejected"),
    error: errorBodySchema,
  }),
]);
export type OperationResult = z.infer<typeof operationResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(operationResultSchema),
  records: recordsSchema,
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullRequestSchema = z.object({
  projectId: idSchema,
  since: z.string().optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .transform((limit) => Math.min(limit, MAX_PULL_PAGE_SIZE))
    .default(MAX_PULL_PAGE_SIZE),
});

export const pullResponseSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The `cursor`s that the next pages will have, unless records change or are large. */
  nextCursors: z.array(z.string()).optional(),
  records: recordsSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const removalEventSchema = z.object({ projectId: z.string() });

export const recordsEventSchema = z.object({
  projectId: z.string(),
  records: recordsSchema.nullish(),
});
