import { z } from "zod";
import { baseRecordSchema, projectRecordSchema } from "./base";
import { SEVERITIES } from "./notes";

export const LIBRARY_KINDS = ["standard", "reference", "template"] as const;
export type LibraryKind = (typeof LIBRARY_KINDS)[number];

/** What a NoteLink copies from its item. */
const citationSchema = z.object({
  kind: z.enum(LIBRARY_KINDS),
  title: z.string(),
  code: z.string().nullable(),
  edition: z.string().nullable(),
});
export type Citation = z.infer<typeof citationSchema>;

const attachmentFileSchema = z.object({
  name: z.string(),
  mimeType: z.string(),
  byteCount: z.number(),
});
export type AttachmentFile = z.infer<typeof attachmentFileSchema>;

export const libraryItemSchema = baseRecordSchema.extend({
  ...citationSchema.shape,
  organizationId: z.string(),
  /** `null` for an item of the whole organization. */
  projectId: z.string().nullable(),
  body: z.string(),
  fileUrl: z.string().nullable(),
  /** Describes the media at `fileUrl`, so that clients can show it before a download. */
  file: attachmentFileSchema.nullable(),
  stageTags: z.array(z.string()),
  /** The severity that a template gives a note. */
  defaultSeverity: z.enum(SEVERITIES).nullable(),
  /** The standards and references that a template attaches to a note. */
  standardIds: z.array(z.string()),
  updatedAt: z.string(),
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;

export const noteLinkSchema = projectRecordSchema.extend({
  ...citationSchema.shape,
  noteId: z.string(),
  libraryItemId: z.string(),
  photoId: z.string().nullable(),
  clause: z.string().nullable(),
});
export type NoteLink = z.infer<typeof noteLinkSchema>;
