import { z } from "zod";
import { annotationsSchema } from "../annotations";
import { projectRecordSchema } from "./base";

export const SEVERITIES = ["low", "medium", "serious", "urgent"] as const;
export type Severity = (typeof SEVERITIES)[number];

/** The statuses of a saved note. A draft never leaves its device. */
export const STATUSES = ["open", "in_progress", "resolved", "closed"] as const;
export type Status = (typeof STATUSES)[number];

export const PHOTO_KINDS = ["finding", "repair"] as const;

const editSchema = z.object({ at: z.string(), byUserId: z.string() });
export type Edit = z.infer<typeof editSchema>;

const editTrackingSchema = z.object({
  /** The latest edit of each field that has changed since creation. */
  fieldEdits: z.record(z.string(), editSchema).nullable(),
  /** By user id: when an edit of that user last lost a conflict. */
  lostEdits: z.record(z.string(), z.string()).nullable(),
});
export type EditTracking = z.infer<typeof editTrackingSchema>;

const noteFieldsSchema = z.object({
  title: z.string(),
  body: z.string(),
  severity: z.enum(SEVERITIES),
  stageId: z.string().nullable(),
  assigneeId: z.string().nullable(),
  dueDate: z.string().nullable(),
  location: z.string().nullable(),
  isVoided: z.boolean(),
});
export type NoteFields = z.infer<typeof noteFieldsSchema>;

/** Returns only the fields that `note.update` can change. */
export const getNoteFields = (source: NoteFields): NoteFields =>
  noteFieldsSchema.parse(source);

export const noteSchema = projectRecordSchema.extend({
  ...noteFieldsSchema.shape,
  ...editTrackingSchema.shape,
  /** `null` until the note first syncs. */
  noteNumber: z.number().nullable(),
  authorId: z.string(),
  status: z.enum(STATUSES),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Note = z.infer<typeof noteSchema>;

const photoFieldsSchema = z.object({
  caption: z.string().nullable(),
  annotations: annotationsSchema,
});

export const notePhotoSchema = projectRecordSchema.extend({
  ...photoFieldsSchema.shape,
  ...editTrackingSchema.shape,
  noteId: z.string(),
  kind: z.enum(PHOTO_KINDS),
  width: z.number(),
  height: z.number(),
  remoteUrl: z.string().nullable(),
  capturedAt: z.string(),
  createdBy: z.string(),
});
export type NotePhoto = z.infer<typeof notePhotoSchema>;

export const statusChangeSchema = projectRecordSchema.extend({
  noteId: z.string(),
  from: z.enum(["draft", ...STATUSES]),
  to: z.enum(STATUSES),
  byUserId: z.string(),
  at: z.string(),
  comment: z.string().nullable(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

/** Content that an edit replaced, or an edit that lost a conflict. */
export const noteVersionSchema = noteFieldsSchema.extend({
  ...editSchema.shape,
  noteId: z.string(),
  reason: z.enum(["edited", "conflict"]),
  /** The fields whose values in this version did not survive. */
  replacedFields: z.array(z.string()),
  /** The edit that replaced this version, or that it lost to. */
  replacedBy: editSchema,
  /** Set when the version is of a photo's caption and markup. */
  photo: photoFieldsSchema.extend({ id: z.string() }).nullable(),
});
export type NoteVersion = z.infer<typeof noteVersionSchema>;
