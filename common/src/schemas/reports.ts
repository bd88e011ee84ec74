import { z } from "zod";
import { LANGUAGES } from "./account";
import { createNullableTextSchema, createTextSchema, idSchema } from "./fields";
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  MAX_REPORT_NOTES,
} from "./limits";
import { noteFilterSchema } from "./noteFilter";
import { richTextSchema } from "./richText";

export const MAX_REPORT_TITLE_LENGTH = 140;

/** Their order is that of the notes within each stage. */
const noteIdsSchema = z
  .array(idSchema)
  .max(MAX_REPORT_NOTES)
  .overwrite((noteIds) => [...new Set(noteIds)]);

/** How one report shows a note. A field that is left out follows the note. */
const noteOverrideSchema = z
  .object({
    title: createTextSchema(MAX_NOTE_TITLE_LENGTH),
    body: createTextSchema(MAX_NOTE_BODY_LENGTH),
    hiddenPhotoIds: z.array(idSchema),
  })
  .partial();
export type NoteOverride = z.infer<typeof noteOverrideSchema>;

/** What the web editor can change. */
export const reportContentSchema = z.object({
  /** `null` stands for the default title, in the report's language. */
  title: createNullableTextSchema(MAX_REPORT_TITLE_LENGTH),
  introduction: richTextSchema,
  conclusion: richTextSchema,
  noteIds: noteIdsSchema,
  /** By note id. */
  noteOverrides: z.record(idSchema, noteOverrideSchema),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

export const createReportContent = (noteIds: string[]): ReportContent => ({
  title: null,
  introduction: [],
  conclusion: [],
  noteIds,
  noteOverrides: {},
});

export const createReportRequestSchema = z.object({
  id: idSchema,
  filter: noteFilterSchema,
  noteIds: noteIdsSchema,
  webEditable: z.boolean(),
  /** The document's language; by default, that of its author's account. */
  language: z.enum(LANGUAGES).optional(),
});
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export const issueReportRequestSchema = z.object({ baseVersion: z.int() });

export const updateReportRequestSchema = reportContentSchema
  .partial()
  .extend(issueReportRequestSchema.shape);

/** A report as its project's list shows it. */
const reportSummarySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** Permanent, and counted per project. */
  reportNumber: z.number(),
  /** Increases with each saved edit. */
  version: z.number(),
  title: z.string().nullable(),
  filter: noteFilterSchema,
  noteCount: z.number(),
  language: z.enum(LANGUAGES),
  webEditable: z.boolean(),
  /** An edit resets it to `none`. */
  pdfState: z.enum(["none", "rendering", "ready", "failed"]),
  /** Set only while `pdfState` is `ready`. */
  pdfUrl: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedBy: z.string(),
  updatedAt: z.string(),
  issuedBy: z.string().nullable(),
  issuedAt: z.string().nullable(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportListSchema = z.object({
  reports: z.array(reportSummarySchema),
});

export const reportSchema = reportSummarySchema.extend(
  reportContentSchema.shape,
);
export type Report = z.infer<typeof reportSchema>;
