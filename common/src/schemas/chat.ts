import { z } from "zod";
import { errorBodySchema } from "./errors";
import { createTextSchema, idSchema } from "./fields";
import { MAX_MESSAGE_LENGTH } from "./limits";
import { mediaUrlSchema } from "./media";

export const messageRequestSchema = z.object({
  id: idSchema,
  /** The id of a note or of a project. */
  chatId: idSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  pdfUrl: mediaUrlSchema.nullish(),
});
export type MessageRequest = z.infer<typeof messageRequestSchema>;

export const messageSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  sequence: z.number(),
  authorId: z.string(),
  text: z.string(),
  pdfUrl: z.string().nullable(),
  createdAt: z.string(),
});

export const messageRejectionSchema = z.object({
  id: z.string().nullable(),
  error: errorBodySchema,
});
