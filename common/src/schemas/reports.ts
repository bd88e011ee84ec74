import { z } from "zod";
import { idSchema } from "./fields";
import { MAX_REPORT_NOTES } from "./limits";
import { noteFilterSchema } from "./noteFilter";

export const createReportRequestSchema = z.object({
  id: idSchema,
  filter: noteFilterSchema,
  noteIds: z.array(idSchema).max(MAX_REPORT_NOTES),
  webEditable: z.boolean(),
});

export const reportSchema = createReportRequestSchema.extend({
  projectId: z.string(),
  pdfUrl: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
});
