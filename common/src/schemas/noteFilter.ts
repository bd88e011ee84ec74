import { z } from "zod";
import { createTextSchema, dateSchema, idSchema } from "./fields";
import { SEVERITIES, STATUSES } from "./records/notes";

export const NOTE_SHORTCUTS = [
  "assignedToMe",
  "overdue",
  "awaitingMyCheck",
  "seriousNotForwarded",
] as const;
export type NoteShortcut = (typeof NOTE_SHORTCUTS)[number];

/**
 * The filter of the Notes list, stats and reports. A note must meet every
 * criterion that is set; an empty list, except `noteIds`, sets none.
 */
export const noteFilterSchema = z
  .object({
    /** Includes descendants. `null` stands for "No stage". */
    stageIds: z.array(idSchema.nullable()),
    severities: z.array(z.enum(SEVERITIES)),
    statuses: z.array(z.enum(STATUSES)),
    /** `null` stands for "Unassigned". */
    assigneeIds: z.array(idSchema.nullable()),
    libraryItemId: idSchema,
    /** Inclusive creation dates, in the project's time zone. */
    fromDate: dateSchema,
    toDate: dateSchema,
    /** Words of the title, body or location, or a number such as "#42". */
    query: createTextSchema(200),
    shortcut: z.enum(NOTE_SHORTCUTS),
    noteIds: z.array(idSchema),
    /** Lists the voided notes, which every other filter leaves out. */
    isVoided: z.boolean(),
  })
  .partial();
export type NoteFilter = z.infer<typeof noteFilterSchema>;
