import { z } from "zod";
import { baseRecordSchema, projectRecordSchema } from "./base";

export const LIBRARY_KINDS = ["standard", "reference", "template"] as const;

/** What a NoteLink copies from its item. */
const citationSchema = z.object({
  kind: z.enum(LIBRARY_KINDS),
  title: z.string(),
  code: z.string().nullable(),
  edition: z.string().nullable(),
});

export const libraryItemSchema = baseRecordSchema.extend({
  ...citationSchema.shape,
  organizationId: z.string(),
  /** `null` for an item of the whole organization. */
  projectId: z.string().nullable(),
  body: z.string(),
  fileUrl: z.string().nullable(),
  stageTags: z.array(z.string()),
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
