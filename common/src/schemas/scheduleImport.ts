import { z } from "zod";

export const MAX_SCHEDULE_BYTES = 10 * 1024 * 1024;

export const IMPORT_OUTCOMES = [
  "added",
  "updated",
  "skipped",
  "removed",
] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

const skipReasonSchema = z.enum([
  "external-task",
  "inactive",
  "missing-uid",
  "duplicate-uid",
  "missing-name",
  "missing-date",
  "finish-before-start",
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const importSummarySchema = z.object({
  added: z.number(),
  updated: z.number(),
  skipped: z.number(),
  removed: z.number(),
  skippedTasks: z.array(
    z.object({ externalUid: z.string().nullable(), reason: skipReasonSchema }),
  ),
  /** The first task names of each outcome; `skipped` is in the order of `skippedTasks`. */
  taskNames: z.record(z.enum(IMPORT_OUTCOMES), z.array(z.string())),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;
