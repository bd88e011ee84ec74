import { z } from "zod";
import { errorBodySchema } from "./errors";
import { createTextSchema, idSchema } from "./fields";
import { MAX_MESSAGE_LENGTH } from "./limits";
import { mediaUrlSchema } from "./media";

export const messageRequestSchema = z
  .object({
    id: idSchema,
    /** The id of a note or of a project. */
    chatId: idSchema,
    text: createTextSchema(MAX_MESSAGE_LENGTH),
    pdfUrl: mediaUrlSchema.nullish(),
  })
  .refine(({ text, pdfUrl }) => text !== "" || Boolean(pdfUrl), {
    path: ["text"],
    error: "Expected text or a pdfUrl",
  });
export type MessageRequest = z.infer<typeof messageRequestSchema>;

export const messageSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  chatId: z.string(),
  /** Ascends across all threads of the project, so one thread's has gaps. */
  sequence: z.number(),
  authorId: z.string(),
  text: z.string(),
  pdfUrl: z.string().nullable(),
  pdfName: z.string().nullable(),
  createdAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageRejectionSchema = z.object({
  id: z.string().nullable(),
  error: errorBodySchema,
});

/** A user has read the thread `chatId` up to `sequence`. */
const readMarkerSchema = z.object({ chatId: idSchema, sequence: z.int32() });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export const readMarkerListSchema = z.object({
  readMarkers: z.array(readMarkerSchema),
});

/** A page of all threads of a project. Only the last page has `readMarkers`. */
export const projectMessagePageSchema = readMarkerListSchema.extend({
  messages: z.array(messageSchema),
  hasMore: z.boolean(),
});
