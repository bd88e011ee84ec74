import { z } from "zod";
import { LANGUAGES } from "./account";
import { createNullableTextSchema, createTextSchema, idSchema } from "./fields";
import { MAX_STAGE_NAME_LENGTH } from "./limits";
import { mediaUrlSchema } from "./media";
import { LIBRARY_KINDS } from "./records/library";
import { SEVERITIES } from "./records/notes";

export const MAX_LIBRARY_TITLE_LENGTH = 300;
const MAX_LIBRARY_BODY_LENGTH = 200_000;
const MAX_LIBRARY_CODE_LENGTH = 80;
const MAX_STAGE_TAGS = 50;
const MAX_TEMPLATE_STANDARDS = 20;

export const LIBRARY_SCOPES = ["project", "organization"] as const;
export type LibraryScope = (typeof LIBRARY_SCOPES)[number];

/**
 * The rules of an item's fields, shared by the editors and the server. An
 * optional field that a request leaves out keeps its stored value.
 */
export const libraryItemInputSchema = z.object({
  scope: z.enum(LIBRARY_SCOPES),
  kind: z.enum(LIBRARY_KINDS),
  title: createTextSchema(MAX_LIBRARY_TITLE_LENGTH).min(1),
  body: createTextSchema(MAX_LIBRARY_BODY_LENGTH),
  stageTags: z
    .array(createTextSchema(MAX_STAGE_NAME_LENGTH))
    .max(MAX_STAGE_TAGS),
  fileUrl: mediaUrlSchema.nullish(),
  code: createNullableTextSchema(MAX_LIBRARY_CODE_LENGTH).optional(),
  edition: createNullableTextSchema(MAX_LIBRARY_CODE_LENGTH).optional(),
  defaultSeverity: z.enum(SEVERITIES).nullish(),
  standardIds: z.array(idSchema).max(MAX_TEMPLATE_STANDARDS).optional(),
  /** The version that the edit started from; 0 for a new item. */
  baseVersion: z.int().min(0).nullish(),
});
export type LibraryItemInput = z.infer<typeof libraryItemInputSchema>;

export const starterTemplatesRequestSchema = z.object({
  language: z.enum(LANGUAGES),
});
