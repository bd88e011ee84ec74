import { z } from "zod";
import { annotationsSchema } from "./annotations";
import {
  createNullableTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from "./fields";
import {
  MAX_CAPTION_LENGTH,
  MAX_CLAUSE_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  MAX_PHOTO_EDGE_PX,
} from "./limits";
import { PHOTO_KINDS, SEVERITIES, STATUSES } from "./records/notes";

/** The rules of a note's fields, shared by the editor and the server. */
export const noteInputSchema = z.object({
  title: createTextSchema(MAX_NOTE_TITLE_LENGTH).min(1),
  body: createTextSchema(MAX_NOTE_BODY_LENGTH),
  severity: z.enum(SEVERITIES),
  stageId: idSchema.nullish(),
  assigneeId: idSchema.nullish(),
  dueDate: dateSchema.nullish(),
  location: createNullableTextSchema(MAX_LOCATION_LENGTH).optional(),
});

const noteChangesSchema = noteInputSchema
  .extend({ isVoided: z.boolean() })
  .partial();

const photoChangesSchema = z.object({
  caption: createNullableTextSchema(MAX_CAPTION_LENGTH).optional(),
  annotations: annotationsSchema
    .nullable()
    .transform((shapes) => shapes ?? [])
    .optional(),
});

const photoEdgeSchema = z.int().min(1).max(MAX_PHOTO_EDGE_PX);
const envelopeSchema = z.object({ id: idSchema, projectId: idSchema });

export const operationSchema = z.discriminatedUnion("type", [
  envelopeSchema.extend({
    type: z.literal("note.create"),
    payload: noteInputSchema.extend({
      id: idSchema,
      createdAt: timestampSchema,
    }),
  }),
  envelopeSchema.extend({
    type: z.literal("note.update"),
    payload: z.object({
      id: idSchema,
      changes: noteChangesSchema,
      previous: noteChangesSchema.nullish(),
      updatedAt: timestampSchema,
    }),
  }),
  envelopeSchema.extend({
    type: z.literal("note.changeStatus"),
    payload: z.object({
      noteId: idSchema,
      from: z.enum(STATUSES),
      to: z.enum(STATUSES),
      at: timestampSchema,
      comment: createNullableTextSchema(MAX_MESSAGE_LENGTH).optional(),
      /** The StatusChange that must be the note's latest. */
      previousChangeId: idSchema.nullish(),
    }),
  }),
  envelopeSchema.extend({
    type: z.literal("photo.save"),
    payload: photoChangesSchema.extend({
      id: idSchema,
      noteId: idSchema,
      width: photoEdgeSchema,
      height: photoEdgeSchema,
      capturedAt: timestampSchema,
      kind: z.enum(PHOTO_KINDS).nullish(),
      previous: photoChangesSchema.nullish(),
      updatedAt: timestampSchema.nullish(),
    }),
  }),
  envelopeSchema.extend({
    type: z.literal("photo.delete"),
    payload: z.object({ id: idSchema }),
  }),
  envelopeSchema.extend({
    type: z.literal("link.save"),
    payload: z.object({
      id: idSchema,
      noteId: idSchema,
      libraryItemId: idSchema,
      photoId: idSchema.nullish(),
      clause: createNullableTextSchema(MAX_CLAUSE_LENGTH).optional(),
    }),
  }),
  envelopeSchema.extend({
    type: z.literal("link.delete"),
    payload: z.object({ id: idSchema }),
  }),
]);

export type Operation = z.infer<typeof operationSchema>;
export type OperationOf<Type extends Operation["type"]> = Extract<
  Operation,
  { type: Type }
>;
export type PayloadOf<Type extends Operation["type"]> =
  OperationOf<Type>["payload"];

/** An operation before the client gives it an id and a project. */
export type OperationInput = {
  [Type in Operation["type"]]: { type: Type; payload: PayloadOf<Type> };
}[Operation["type"]];
