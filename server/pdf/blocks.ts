import type { Block, BlockOf } from "@chalkline/common/documents/blocks";
import {
  BLOCK_GAP,
  HEADING_TOP_MARGINS,
  TEXT_STYLES,
} from "@chalkline/common/documents/styles";
import type { Content } from "pdfmake/interfaces";
import { renderPhotoRows, type ImagePaths } from "./photos";
import { renderFacts, renderTable } from "./tables";
import { renderText } from "./text";

const MAX_LIST_INDENT = 28;
const MIN_HEIGHT_AFTER_HEADING = { paragraph: 28, list: 16, table: 70 };

const renderHeading = (
  { level, spans }: Omit<BlockOf<"heading">, "type">,
  width: number,
): Content => ({
  ...renderText(spans, TEXT_STYLES[`heading${level}`], width),
  margin: [0, HEADING_TOP_MARGINS[level], 0, level === 1 ? 10 : 4],
});

const keepTogether = (nodes: Content[]): Content => ({
  stack: nodes,
  unbreakable: true,
});

/**
 * Moves `headings` to the next page unless `height` is free below them.
 * pdfmake's `pageBreakBefore` would lay the whole document out again per break.
 */
const reserveHeight = (headings: Content[], height: number): Content[] =>
  headings.length === 0
    ? []
    : [
        {
          stack: [
            keepTogether([
              ...headings,
              {
                canvas: [
                  {
                    type: "rect",
                    x: 0,
                    y: 0,
                    w: 0,
                    h: height,
                    strokeOpacity: 0,
                  },
                ],
              },
            ]),
          ],
          marginBottom: -height,
        },
      ];

/** Renders `blocks` so that no page ends with a heading. */
export const renderBlocks = (
  blocks: Block[],
  width: number,
  imagePaths: ImagePaths,
): Content[] => {
  const renderFlowingBlock = (
    block: BlockOf<"paragraph" | "list" | "table">,
  ): Content => {
    if (block.type === "table") return renderTable(block, width);
    if (block.type === "paragraph")
      return {
        ...renderText(block.spans, TEXT_STYLES.body, width),

        marginBottom: BLOCK_GAP,
      };
    const items = block.items.map((item) => ({
      stack: renderBlocks(item, width - MAX_LIST_INDENT, imagePaths),
    }));
    return block.isOrdered ? { ol: items, start: block.start } : { ul: items };
  };

  const pendingHeadings: Content[] = [];
  const nodes = blocks.flatMap((block): Content[] => {
    if (block.type === "heading") {
      pendingHeadings.push(renderHeading(block, width));
      return [];
    }
    const headings = pendingHeadings.splice(0);
    switch (block.type) {
      case "facts":
        return [keepTogether([...headings, renderFacts(block, width)])];
      case "photos":
        headings.push(
          renderHeading({ level: 4, spans: [{ text: block.title }] }, width),
        );
        return renderPhotoRows(block, width, imagePaths).map((row, index) =>
          keepTogether(index === 0 ? [...headings, row] : [row]),
        );
      default:
        return [
          ...reserveHeight(headings, MIN_HEIGHT_AFTER_HEADING[block.type]),
          renderFlowingBlock(block),
        ];
    }
  });
  return [...nodes, ...pendingHeadings];
};
