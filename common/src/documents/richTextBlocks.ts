import type { InlineNode, RichTextNode } from "../schemas/richText";
import type { Block, TextSpan } from "./blocks";

/** The editor's headings sit below the document's title and section headings. */
const BLOCK_LEVELS = { 1: 3, 2: 4 } as const;

const buildSpan = (node: InlineNode): TextSpan => {
  if (node.type === "hardBreak") return { text: "\n" };
  const marks = node.marks?.map(({ type }) => type) ?? [];
  return {
    text: node.text,
    ...(marks.includes("bold") && { isBold: true }),
    ...(marks.includes("italic") && { isItalic: true }),
  };
};

/** Converts the web editor's nodes to blocks, and leaves out the blank ones. */
export const buildRichTextBlocks = (nodes: RichTextNode[]): Block[] =>
  nodes.flatMap((node): Block[] => {
    if (node.type === "paragraph" || node.type === "heading") {
      const spans = node.content?.map(buildSpan) ?? [];
      if (spans.every(({ text }) => text.trim() === "")) return [];
      return [
        node.type === "heading"
          ? { type: "heading", level: BLOCK_LEVELS[node.attrs.level], spans }
          : { type: "paragraph", spans },
      ];
    }
    const items = node.content
      .map(({ content }) => buildRichTextBlocks(content))
      .filter((blocks) => blocks.length > 0);
    return items.length === 0
      ? []
      : [
          {
            type: "list",
            isOrdered: node.type === "orderedList",
            start: node.attrs?.start,
            items,
          },
        ];
  });
