import { z } from "zod";
import { sanitizeCharacters } from "./fields";

const MAX_LIST_DEPTH = 10;
/** Measured as JSON. It leaves room for the longest library text. */
const MAX_RICH_TEXT_LENGTH = 1_000_000;

export const HEADING_LEVELS = [1, 2] as const;

const inlineNodeSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("text"),
    text: z.string().overwrite(sanitizeCharacters).min(1),
    marks: z.array(z.object({ type: z.enum(["bold", "italic"]) })).optional(),
  }),
  z.object({ type: z.literal("hardBreak") }),
]);
export type InlineNode = z.infer<typeof inlineNodeSchema>;

const paragraphSchema = z.object({
  type: z.literal("paragraph"),
  content: z.array(inlineNodeSchema).optional(),
});

const headingSchema = paragraphSchema.extend({
  type: z.literal("heading"),
  attrs: z.object({ level: z.literal(HEADING_LEVELS) }),
});

interface ListNode {
  type: "bulletList" | "orderedList";
  attrs?: { start?: number };
  content: { type: "listItem"; content: RichTextNode[] }[];
}

export type RichTextNode =
  z.infer<typeof paragraphSchema> | z.infer<typeof headingSchema> | ListNode;

const createNodeSchema = (
  remainingListDepth: number,
): z.ZodType<RichTextNode> => {
  if (remainingListDepth === 0)
    return z.discriminatedUnion("type", [paragraphSchema, headingSchema]);
  const itemSchema = z.object({
    type: z.literal("listItem"),
    content: z.array(createNodeSchema(remainingListDepth - 1)).min(1),
  });
  const listSchema = z.object({
    type: z.enum(["bulletList", "orderedList"]),
    attrs: z.object({ start: z.int().optional() }).optional(),
    content: z.array(itemSchema).min(1),
  });
  return z.discriminatedUnion("type", [
    paragraphSchema,
    headingSchema,
    listSchema,
  ]);
};

/** The top-level nodes of a Tiptap document. It is never HTML, so typed markup stays text. */
export const richTextSchema = z
  .array(createNodeSchema(MAX_LIST_DEPTH))
  .refine(
    (nodes) => JSON.stringify(nodes).length <= MAX_RICH_TEXT_LENGTH,
    `JSON length exceeds MAX_RICH_TEXT_LENGTH (${MAX_RICH_TEXT_LENGTH})`,
  );
