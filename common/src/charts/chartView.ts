import { z } from "zod";
import { INTERVALS } from "../stats/periods";

export const SPLITS = ["severity", "stage", "status"] as const;
export const BACKLOG_SCOPES = ["all", "unresolved"] as const;
export const MEASURES = ["count", "percentage"] as const;

/** How the charts present the notes of the filter. An invalid value parses as the default. */
export const chartViewSchema = z.object({
  interval: z.enum(INTERVALS).optional().catch(undefined),
  split: z.enum(SPLITS).optional().catch(undefined),
  measure: z.enum(MEASURES).optional().catch(undefined),
  backlog: z.enum(BACKLOG_SCOPES).optional().catch(undefined),
  /** The id of the stage whose sub-stages are shown in place of the top-level stages. */
  drill: z.string().optional(),
});
export type ChartView = Partial<z.infer<typeof chartViewSchema>>;
